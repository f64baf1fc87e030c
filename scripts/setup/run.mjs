// Installs what is missing, then runs a command: `run.mjs [--browser] COMMAND...`.
// Plain JavaScript with no dependencies, because it runs before any are installed.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  findChromium,
  findProgram,
  fromCondaForge,
  fromDebian,
  install,
  putFirstOnPath,
  stop,
} from './programs.mjs';

function ensureNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major >= 24 || (major === 22 && minor >= 16) || fromCondaForge('nodejs=24', 'node')) return;
  stop(
    `This needs Node.js 24 (or 22.16 and later), and found ${process.version}. Install it from https://nodejs.org and try again.`,
  );
}

function ensurePackages() {
  const stamp = 'node_modules/.installed-lockfile';
  const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted) {
    // Under `npm install --global` or `npm pack --dry-run`, the inner npm would inherit those options.
    const here = ['--prefix=.', '--no-global', '--no-dry-run'];
    if (!install('npm', 'ci', '--include=dev', '--ignore-scripts', ...here))
      stop('The packages could not be installed; the reason is above.');
    writeFileSync(stamp, wanted);
  }
  putFirstOnPath(resolve('node_modules/.bin'));
}

function ensureBrowserTools() {
  const missing = [!findChromium() && 'chromium', !findProgram('pdftotext') && 'poppler-utils'].filter(
    Boolean,
  );
  if (missing.length > 0 && !fromDebian(...missing, 'fonts-inter', 'fonts-noto-core', 'fonts-noto-cjk')) {
    stop(
      `Install ${missing.join(' and ')}, then try again. On Debian: sudo apt-get install ${missing.join(' ')}\nOn macOS: brew install poppler, and Google Chrome. CHROMIUM may name any Chromium-based browser.`,
    );
  }
  if (missing.length > 0 && !fromDebian('chromium-headless-shell'))
    console.error('Without chromium-headless-shell, the browser tests take longer.');
  if (!findProgram('rclone') && !fromCondaForge('rclone', 'rclone') && !fromDebian('rclone')) {
    stop(
      'The sync tests use rclone as their WebDAV server. Install it from https://rclone.org and try again.',
    );
  }
}

const needsBrowser = process.argv[2] === '--browser';
const [command, ...args] = process.argv.slice(needsBrowser ? 3 : 2);
Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
ensureNode();
ensurePackages();
if (needsBrowser) ensureBrowserTools();

const child = spawn(command, args, { stdio: 'inherit', shell: process.platform === 'win32' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('error', (error) => stop(`${command} could not be run: ${error.message}`));
child.on('exit', (code) => process.exit(code ?? 1));
