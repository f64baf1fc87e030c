import type { ListedFile, Transport } from '@/core/sync/transport';
import type { Breakage } from '@test/sync/simulated-device';
import { simulate } from '@test/sync/simulation';

const RUNS = process.env.LONG_TESTS === '1' ? 5000 : 200;
const RUNS_PER_TEST = 100;

test.each(Array.from({ length: RUNS / RUNS_PER_TEST }, (_, index) => index * RUNS_PER_TEST))(
  'devices converge with no saved edit lost, in the random histories from seed %i',
  async (firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + RUNS_PER_TEST; seed++) {
      await simulate(seed).catch((error) => {
        throw new Error(`Seed ${seed}: ${error.stack}`);
      });
    }
  },
);

const withTransport =
  (change: (real: Transport) => Partial<Transport>): Breakage =>
  (parts) => {
    const real = parts.webDav(undefined as never);
    const broken = { ...real, ...change(real) };
    return { ...parts, iCloud: parts.iCloud && broken, webDav: () => broken };
  };

const BROKEN: [string, Breakage, RegExp][] = [
  [
    'believes that a file once listed is still there',
    withTransport((real) => {
      const remembered = new Map<string, ListedFile>();
      return {
        async list() {
          for (const file of await real.list()) remembered.set(file.name, file);
          return [...remembered.values()];
        },
        remove: (name) => real.remove(name).then(() => void remembered.delete(name)),
      };
    }),
    /differ|lost/,
  ],
  [
    'leaves damaged files in the folder',
    withTransport((real) => ({
      remove: (name) => (name.startsWith('g0-0_changes') ? Promise.resolve() : real.remove(name)),
    })),
    /never stop|differ|lost/,
  ],
  [
    'pays no heed to generations',
    withTransport((real) => {
      let own = 'g0-0_';
      const shared = (name: string) => name.replace(/^g[^_]+_/, 'g0-0_');
      return {
        list: async () =>
          (await real.list()).map((file) => ({ ...file, name: file.name.replace('g0-0_', own) })),
        read: (name) => real.read(shared(name)),
        create(name, bytes) {
          own = /^g[^_]+_/.exec(name)?.[0] ?? own;
          return real.create(shared(name), bytes);
        },
        remove: (name) => real.remove(shared(name)),
      };
    }),
    /came back/,
  ],
  [
    'lets the latest whole row win',
    (parts) => ({
      ...parts,
      store: {
        ...parts.store,
        write: (work) =>
          parts.store.write((tx) => {
            const { merge } = tx;
            tx.merge = (changes) =>
              merge(
                changes.filter(
                  (change) =>
                    !changes.some((other) => other.rowId === change.rowId && other.stamp > change.stamp),
                ),
              );
            return work(tx);
          }),
      },
    }),
    /differ|lost/,
  ],
  [
    'drops the attachments that it downloads',
    (parts) => ({ ...parts, files: { ...parts.files, write: async () => {} } }),
    /never stop|lost/,
  ],
];

test.each(BROKEN)('the simulation catches an engine that %s', async (_, breakage, symptom) => {
  const symptoms: string[] = [];
  for (let seed = 0; seed < 60 && !symptoms.some((seen) => symptom.test(seen)); seed++) {
    await simulate(seed, breakage).catch((error) => symptoms.push(error.message));
  }
  expect(symptoms).toContainEqual(expect.stringMatching(symptom));
});
