// Serves the browser build's own files with no network. Any other request, such as an API call, passes it by.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';

/** Filled in by scripts/serviceWorker.js. */
declare const BUILD_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Chat apps add parameters to a link, and the page reads none.
precacheAndRoute(BUILD_FILES, { ignoreURLParametersMatching: [/./] });
clientsClaim();

// A new version waits until the page says that nothing would be lost.
addEventListener('message', () => void skipWaiting());
