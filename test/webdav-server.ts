import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A real WebDAV server (rclone) on a free loopback port, over a temporary folder. */
export async function startWebDavServer({ allowOrigin }: { allowOrigin?: string } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'webdav-'));
  const folder = join(root, 'injury-recovery-tracker');
  const [username, password] = ['sam', 'pässword: with spaces'];
  const server = spawn(
    'rclone',
    [
      ...['serve', 'webdav', root, '--addr', '127.0.0.1:0', '--user', username, '--pass', password],
      // Tests change the folder on disk, and the server must see that at once.
      ...['--dir-cache-time', '0s', '--config', ''],
      ...(allowOrigin ? ['--allow-origin', allowOrigin] : []),
    ],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );

  const address = await new Promise<string>((resolve, reject) => {
    let log = '';
    server.stderr.on('data', (line) => {
      log += line;
      const [started] = /http:\/\/127\.0\.0\.1:\d+\//.exec(log) ?? [];
      if (started) resolve(started);
    });
    server.on('error', (cause) => reject(new Error('The sync tests need rclone on the PATH.', { cause })));
    server.on('exit', () => reject(new Error(`rclone stopped:\n${log}`)));
  });

  return {
    account: { address, username, password },
    folder,
    /** What the app has stored, by file name. */
    stored: () =>
      new Map(
        (existsSync(folder) ? readdirSync(folder) : []).map((name) => [
          name,
          readFileSync(join(folder, name)),
        ]),
      ),
    async stop() {
      server.kill();
      await once(server, 'exit');
      rmSync(root, { recursive: true });
    },
  };
}

export type WebDavServer = Awaited<ReturnType<typeof startWebDavServer>>;
