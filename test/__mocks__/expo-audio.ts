/** The address of each sound that was heard, and the players that still hold native resources. */
export const heard: string[] = [];
export const livePlayers = new Set<object>();

export const setAudioModeAsync = jest.fn(async () => {});

/** Like the real one, a player that has reached its end is silent until it is wound back. */
export function createAudioPlayer({ uri }: { uri: string }) {
  let isAtEnd = false;
  const player = {
    play() {
      if (!livePlayers.has(player)) throw new Error('Cannot use shared object that was already released');
      if (!isAtEnd) heard.push(uri);
      isAtEnd = true;
    },
    async seekTo(seconds: number) {
      isAtEnd = seconds > 0;
    },
    remove() {},
    release: () => void livePlayers.delete(player),
  };
  livePlayers.add(player);
  return player;
}
