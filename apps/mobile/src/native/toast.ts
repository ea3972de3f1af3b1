import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// The app draws its own toast. Android's floats over the buttons at the bottom, and cannot be moved.

/** Time enough for a slow phone to draw the next screen, and for a sentence to be read. */
export const TOAST_MS = 4000;

export const useToastMessage = create<string | null>(() => null);

let timer: ReturnType<typeof setTimeout>;

export const hideToast = () => useToastMessage.setState(null, true);

export function showToast(message: string): void {
  useToastMessage.setState(message, true);
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(hideToast, TOAST_MS);
}
