import { strToU8 } from 'fflate';

export const fileOf = (content: string | Uint8Array, chunkSize = 4096) => {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    size: bytes.length,
    async *chunks() {
      for (let at = 0; at < bytes.length; at += chunkSize) yield bytes.slice(at, at + chunkSize);
    },
  };
};

/** A record of an Apple Health export. Times are written "2026-03-02 09:00". */
export function record(type: string, from: string, to: string, attributes: Record<string, string | number>) {
  const { offset = '+0000', ...rest } = attributes;
  const all = {
    sourceName: 'Watch',
    ...rest,
    startDate: `${from}:00 ${offset}`,
    endDate: `${to}:00 ${offset}`,
  };
  const written = Object.entries(all).map(([name, value]) => `${name}="${value}"`);
  return `<Record type="${type}" ${written.join(' ')}/>`;
}

export const steps = (sourceName: string, from: string, to: string, value: number | string, more = {}) =>
  record('HKQuantityTypeIdentifierStepCount', from, to, { sourceName, unit: 'count', value, ...more });

export const sleep = (stage: string, from: string, to: string) =>
  record('HKCategoryTypeIdentifierSleepAnalysis', from, to, {
    value: `HKCategoryValueSleepAnalysis${stage}`,
  });

export const healthXml = (...elements: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_GB">\n${elements.join('\n')}\n</HealthData>\n`;
