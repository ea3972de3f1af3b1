import type { Sql } from '@mill/core';
import Sqlite, { type Statement } from 'better-sqlite3';

/** The app's store on Node. An empty `file` is a temporary database that vanishes when the process ends. */
export function openNodeSql(file: string): Sql {
  const connection = new Sqlite(file);
  const statements = new Map<string, Statement>();
  const prepared = (text: string) => statements.get(text) ?? statements.set(text, connection.prepare(text)).get(text)!;
  // better-sqlite3 takes numbered parameters (?1) only as an object.
  const bound = (text: string, values: unknown[]) =>
    text.includes('?1') ? Object.fromEntries(values.map((value, index) => [index + 1, value])) : values;
  return {
    all: async <Row>(text: string, values: unknown[] = []) => prepared(text).all(bound(text, values)) as Row[],
    run: async (text, values = []) => void prepared(text).run(bound(text, values)),
    script: async (text) => void connection.exec(text),
    close: async () => void connection.close(),
  };
}
