import { SyncFailure, type Bytes, type Transport } from '@/core/sync/transport';

/** A sync folder in memory that counts the calls made to it. `kind` sets what it promises. */
export function memoryCloud(kind: 'webdav' | 'icloud') {
  const files = new Map<string, Bytes>();
  const calls = { list: 0, read: 0, create: 0, remove: 0 };
  const cloud = {
    kind,
    files,
    calls,
    isOnline: true,
    namesLike: (part: string) => [...files.keys()].filter((name) => name.includes(part)),
    resetCalls: () => Object.assign(calls, { list: 0, read: 0, create: 0, remove: 0 }),
    transport: {
      confirmsUploads: kind === 'webdav',
      list: () =>
        call('list', () =>
          [...files].map(([name, { length }]) => ({ name, bytes: kind === 'webdav' ? length : null })),
        ),
      read: (name) => call('read', () => files.get(name) ?? null),
      create: (name, bytes) => call('create', () => void files.set(name, bytes)),
      remove: (name) => call('remove', () => void files.delete(name)),
    } satisfies Transport as Transport,
  };
  async function call<Value>(name: keyof typeof calls, answer: () => Value): Promise<Value> {
    if (!cloud.isOnline) throw new SyncFailure('unreachable');
    calls[name] += 1;
    return answer();
  }
  return cloud;
}

export type MemoryCloud = ReturnType<typeof memoryCloud>;
