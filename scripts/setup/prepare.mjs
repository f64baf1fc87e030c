// Builds the web app for `npm pack` and for an install from git. npm also runs this after installing a
// checkout's own dependencies, a phone build's included, where nobody wants to wait for it.
import { install, stop } from './programs.mjs';

const isOwnInstall =
  ['install', 'ci'].includes(process.env.npm_command) &&
  !process.env.npm_config_global &&
  process.env.INIT_CWD === process.cwd();
if (!isOwnInstall && !install('npm', 'run', '-s', 'build:web'))
  stop('The web app could not be built; the reason is above.');
