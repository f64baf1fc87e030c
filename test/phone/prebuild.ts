import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

async function run(program: string, args: string[], options = {}) {
  return (
    await promisify(execFile)(process.execPath, [resolve('node_modules/.bin', program), ...args], options)
  ).stdout;
}

/** The native projects, generated in a temporary folder with no network and nothing from the home folder. */
export async function prebuild(settings: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const env = { PATH: process.env.PATH, HOME: folder, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await run('expo', ['prebuild', '--no-install'], {
    cwd: folder,
    env: { ...env, npm_config_offline: 'true', ...settings },
  });
  const text = (path: string) => readFileSync(join(folder, path), 'utf8');
  return {
    text,
    // The parser's objects have no prototype.
    plist: (name: string) => JSON.parse(JSON.stringify(plist.parse(text(`ios/RecoveryTracker/${name}`)))),
    android: (path: string) => readXml(join(folder, 'android/app/src/main', path)),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

/** The root element: its attributes are under `$`, and its children in lists by name. */
export async function readXml(path: string) {
  return Object.values(await XML.parseXMLAsync(readFileSync(path, 'utf8')))[0];
}

/** The source folders of the libraries that a build links in. */
export async function linkedSources(platform: 'ios' | 'android'): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) =>
      JSON.parse(await run('expo-modules-autolinking', [command, '--platform', platform, '--json'])),
    ),
  );
  return [
    ...modules
      .flatMap(({ projects, pods }) => projects ?? pods)
      .map((each) => each.sourceDir ?? each.podspecDir),
    ...Object.values(dependencies).map(({ root }) => join(root, platform)),
  ];
}
