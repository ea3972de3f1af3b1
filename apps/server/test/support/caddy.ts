import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { findCaddy } from '../../../../scripts/programs.js';
import { folderForTest } from './forTest';

/** Caddy signs its own certificate, tells nobody about it, and listens on loopback alone. */
const LOCAL_ONLY = `{
  admin off
  local_certs
  skip_install_trust
  ocsp_stapling off
  auto_https disable_redirects
  default_bind 127.0.0.1
}
`;

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the Caddyfile of docs/server.md between these two addresses. Returns the certificate to trust. */
export async function startCaddy(publicUrl, serverUrl) {
  const folder = folderForTest();
  const [documented] = /mill\.example\.com \{[^}]*\}/.exec(readFileSync('docs/server.md', 'utf8'));
  const site = documented.replace('127.0.0.1:8080', new URL(serverUrl).host).replace('mill.example.com', publicUrl);
  writeFileSync(join(folder, 'Caddyfile'), LOCAL_ONLY + site);
  const caddy = spawn(findCaddy(), ['run'], { cwd: folder, env: { HOME: folder, XDG_DATA_HOME: folder } });
  const exited = once(caddy, 'exit');
  onTestFinished(() => (caddy.kill('SIGKILL'), exited));
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));
  await expect.poll(() => log, { timeout: 30_000 }).toContain('certificate obtained successfully');
  return readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt'));
}
