// The bulk of a first sync. No screen reads the books until it ends, so it may keep the database to itself.
import type { Books } from '../../store/books';
import type { Sql, Transaction } from '../../store/database';
import { addToDeviceList, readDeviceState, writeDeviceState } from '../../store/deviceState';
import { dropIndexes, ensureIndexes } from '../../store/withoutIndexes';
import type { Api } from '../protocol';
import { applyPulled } from './applyPull';
import { readPage, type Page } from './page';

const PAGES_AHEAD = 2;
/** Each commit rewrites index pages all over the file, so there are few. A kill loses only the pages since the last. */
const PAGES_A_COMMIT = 25;
/** On a slow network those pages would take minutes, and signing out waits for the database. */
const COMMIT_EVERY_MS = 10_000;

/** Counts a page towards the first sync. Returns the fraction that is here, if the server said how much there is. */
export async function countPage(transaction: Sql, { aboutRows, rows, more }: Page): Promise<number | undefined> {
  // Only the first page says how many rows there are.
  const held = aboutRows ? { aboutRows, fetchedRows: 0 } : (await readDeviceState(transaction)).download;
  if (!held) return undefined;
  const fetchedRows = held.fetchedRows + rows.length;
  await writeDeviceState(transaction, { download: { ...held, fetchedRows } });
  return more ? Math.min(1, fetchedRows / held.aboutRows) : 1;
}

interface Download {
  books: Books;
  /** It must not use the books: it is called while a transaction is open. */
  api: Pick<Api, 'pull'>;
  limit: number;
}

/** For a promise that may fail before anything waits for it, which would be reported as a crash. */
function awaitedLater<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => undefined);
  return promise;
}

/**
 * Each call asks for one more page. Its rows are read as it arrives, which is mostly while the database's thread is
 * writing an earlier one.
 */
function pagesAfter(first: Page, { books, api, limit }: Download): () => Promise<Page | undefined> {
  let lastReply = Promise.resolve<Omit<Page, 'rows'> | undefined>(first);
  return () => {
    const reply = lastReply.then((last) =>
      last?.more ? api.pull({ since: last.cursor, commit: last.commit, limit }) : undefined,
    );
    lastReply = reply;
    // The empty step lets the next request go out first, so that a slow network never waits for the reading.
    return awaitedLater(reply.then().then((arrived) => arrived && readPage(books, arrived)));
  };
}

/**
 * Stores all the pages that follow `first`, and fetches each while the last is being written. The query indexes are
 * gone meanwhile, and are back when it ends, also if it fails.
 */
export async function downloadAfter(
  first: Page,
  download: Download,
  onPage: (transaction: Transaction, page: Page) => Promise<void>,
): Promise<void> {
  const { books } = download;
  const nextPage = pagesAfter(first, download);
  /** The pages that are read or on their way, in order. Past the last one comes undefined. */
  const ahead = Array.from({ length: PAGES_AHEAD }, nextPage);

  async function storeSomePages(transaction: Transaction): Promise<void> {
    await dropIndexes(transaction);
    const commitAt = books.clock() + COMMIT_EVERY_MS;
    for (let count = 0; count < PAGES_A_COMMIT && books.clock() < commitAt; count++) {
      // The pages before a failed fetch are committed, and only then is the failure thrown.
      const page = await ahead[0]!.catch(() => undefined);
      if (!page) return;
      void ahead.shift();
      ahead.push(nextPage());
      await applyPulled(transaction, page.rows);
      if (page.revocations?.length) await addToDeviceList(transaction, 'revocations', page.revocations);
      await writeDeviceState(transaction, { cursor: page.cursor, commit: page.commit });
      await onPage(transaction, page);
    }
  }

  try {
    while (await ahead[0]) await books.database.write(storeSomePages);
  } finally {
    await ensureIndexes(books.database);
  }
}
