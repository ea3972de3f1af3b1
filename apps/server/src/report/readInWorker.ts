import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { BackupPiece } from '@mill/core';

const PIECES_AHEAD = 4;

/** Reading a backup costs about as much as storing it, so a second thread does that meanwhile. */
export async function* readInWorker(path: string): AsyncGenerator<BackupPiece> {
  const worker = new Worker(new URL('readWorker.js', import.meta.url), { workerData: path });
  for (let asked = 0; asked < PIECES_AHEAD; asked++) worker.postMessage('next');
  try {
    for await (const [text] of on(worker, 'message')) {
      const { piece, fault } = JSON.parse(text) as { piece?: BackupPiece; fault?: string };
      if (fault !== undefined) throw new Error(fault);
      if (!piece) return;
      worker.postMessage('next');
      yield piece;
    }
  } finally {
    await worker.terminate();
  }
}
