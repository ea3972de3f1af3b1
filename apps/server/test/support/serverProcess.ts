import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { readContact } from '../../src/auth/contact';

export const CLI = resolve('dist/server/cli.js');
export const DEMO = resolve('dist/demo/main.js');

/** None of the developer's own settings, which could name a real database or mail server. */
export const cleanEnvironment = (settings) => ({ PATH: process.env.PATH, TZ: process.env.TZ, ...settings });

/** The built command, as an operator runs it. */
export async function startServerProcess(settings, command = CLI) {
  const child = spawn(process.execPath, [command], { env: cleanEnvironment({ PORT: '0', ...settings }) });
  const exited = once(child, 'exit');
  let log = '';
  const url = await new Promise((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', (text) => {
        log += text;
        const address = /running at (\S+)\n/.exec(log)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(log)));
  });
  const codeLine = (contact) =>
    log.split('\n').findLast((line) => line.startsWith(`Sign-in code for ${readContact(contact)}: `));
  return {
    url,
    log: () => log,
    async codeFor(contact) {
      // The console's pipe can trail the HTTP reply.
      while (!codeLine(contact)) await once(child.stdout, 'data');
      const line = codeLine(contact);
      log = log.replace(line, '');
      return line.split(': ').at(-1);
    },
    /** Resolves with the exit code. */
    terminate: async () => (child.kill('SIGTERM'), (await exited)[0]),
    kill: async () => void (child.kill('SIGKILL'), await exited),
  };
}
