/** A message rather than a timer, which a tab in the background gets only once a second. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export function whileAwake<Value>(work: () => Promise<Value>): Promise<Value> {
  return work();
}
