// In Chromium NetInfo hears only of changes in the connection's quality, and can miss the loss of the network.

const EVENTS = ['online', 'offline'];

export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  const tell = () => onChange(navigator.onLine);
  tell();
  EVENTS.forEach((event) => addEventListener(event, tell));
  return () => EVENTS.forEach((event) => removeEventListener(event, tell));
}
