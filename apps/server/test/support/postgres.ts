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

const newName = () => `mill_${randomUUID().replaceAll('-', '')}`;
const urlOf = (folder, name) => `postgres://mill@localhost/${name}?host=${folder}`;

async function administer(folder, ...statements) {
  const client = new pg.Client(urlOf(folder, 'postgres'));
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

export async function newPostgresDatabase(folder) {
  const name = newName();
  await administer(folder, `CREATE DATABASE ${name}`);
  return urlOf(folder, name);
}

/** Copies a database that nobody is connected to, and returns a function that puts the copy in its place. */
export async function copyPostgresDatabase(databaseUrl) {
  const { pathname, searchParams } = new URL(databaseUrl);
  const [folder, name, copy] = [searchParams.get('host'), pathname.slice(1), newName()];
  await administer(folder, `CREATE DATABASE ${copy} TEMPLATE ${name}`);
  return () => administer(folder, `DROP DATABASE ${name}`, `CREATE DATABASE ${name} TEMPLATE ${copy}`);
}

/** Vitest's global set-up. */
export function setup(project) {
  const postgres = startPostgres();
  project.provide('postgresFolder', postgres.folder);
  return postgres.stop;
}
