// The thread behind readInWorker: each message asks for the next piece of the backup.
import { parentPort, workerData } from 'node:worker_threads';
import { readBackup } from '@mill/core';
import { fileSource } from './fileSource';

const pieces = readBackup(await fileSource(workerData));

// As JSON, which crosses between threads faster than objects do.
const reply = (message: object) => parentPort!.postMessage(JSON.stringify(message));

parentPort!.on('message', () =>
  pieces.next().then(
    ({ value }) => reply({ piece: value }),
    (error: Error) => reply({ fault: error.message }),
  ),
);
