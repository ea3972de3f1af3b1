import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const onPath = (name) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

export const findProgram = (...names) => names.map(onPath).find(Boolean);

export const findChromium = () =>
  process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

/** The same engine without the browser around it, which starts with half the work. */
export const findLightChromium = () =>
  process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell') ?? findChromium();

export const findCaddy = () => findProgram('caddy');

/** The folder with PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const installed = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin/initdb')) : [];
  const initdb = installed.findLast(existsSync) ?? findProgram('initdb');
  return initdb && dirname(initdb);
}
