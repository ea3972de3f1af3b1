import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { findPostgres } from '../../../../scripts/programs.js';
import { scratchFolder } from './scratch';

const NOBODY = 65_534;

/** A PostgreSQL of the tests' own, reached only through a socket in its folder. */
export function startPostgres() {
  const folder = scratchFolder();
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...options) =>
    execFileSync(join(findPostgres(), program), ['-D', join(folder, 'data'), ...options], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  const control = (...options) => run('pg_ctl', '--wait', '--log', join(folder, 'log'), ...options);
  run('initdb', '--username=mill', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  control('-o', `-k ${folder} -c listen_addresses=''`, 'start');
  return {
    folder,
    crashAndRestart: () => control('--mode=immediate', 'restart'),
    stop() {
      control('--mode=immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

export async function newPostgresDatabase(folder) {
  const urlOf = (name) => `postgres://mill@localhost/${name}?host=${folder}`;
  const name = `mill_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`);
  await client.end();
  return urlOf(name);
}

/** Vitest's global set-up. */
export function setup(project) {
  const postgres = startPostgres();
  project.provide('postgresFolder', postgres.folder);
  return postgres.stop;
}
