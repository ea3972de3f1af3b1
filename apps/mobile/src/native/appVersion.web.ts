import { create } from 'zustand';
import { whenClaimed } from './storageClaim.web';

const LOOK_EVERY_MS = 60 * 60 * 1000;

const useWaitingWorker = create<ServiceWorker | null>(() => null);

let isTouched = false;

function switchToNewVersion(): void {
  // The reload comes a moment later, and would lose a form that was begun meanwhile.
  document.body.inert = true;
  useWaitingWorker.getState()?.postMessage('take over');
}

export const useSwitchToNewVersion = () => (useWaitingWorker() ? switchToNewVersion : undefined);

async function lookForNewVersion(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  function follow() {
    registration.installing?.addEventListener('statechange', follow);
    // The first worker waits for a moment too, but replaces nothing.
    useWaitingWorker.setState(navigator.serviceWorker.controller && registration.waiting, true);
    if (useWaitingWorker.getState() && !isTouched) switchToNewVersion();
  }
  registration.onupdatefound = follow;
  follow();
  await registration.update();
}

/** The old version's files go with its worker, so its page must go too. */
function reloadWhenReplaced(): void {
  let hasWorker = !!navigator.serviceWorker.controller;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // A spare tab that reloaded now could take the books from the tab in use.
    if (hasWorker) void whenClaimed.then(() => location.reload());
    hasWorker = true;
  });
}

/** Has the browser keep the app's files. A new version takes over by itself only in a page that nobody has touched. */
export function keepAppOnDevice(): void {
  // The development server has no worker, and a page on plain HTTP may have none.
  if (__DEV__ || !navigator.serviceWorker) return;
  for (const event of ['pointerdown', 'click', 'keydown', 'input'])
    addEventListener(event, () => (isTouched = true), { capture: true, once: true });
  reloadWhenReplaced();

  // Only the tab that has the books looks. Another cannot know that a form is open here.
  void whenClaimed.then(() => {
    // With no network, the next look will do.
    const look = () => void lookForNewVersion().catch(() => undefined);
    look();
    setInterval(look, LOOK_EVERY_MS);
    document.addEventListener('visibilitychange', look);
  });
}
