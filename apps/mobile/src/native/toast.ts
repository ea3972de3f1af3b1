import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// The app draws its own toast. Android's floats over the buttons at the bottom, and cannot be moved.

const SHOWN_MS = 2500;

export const useToastMessage = create<string | null>(() => null);

let timer: ReturnType<typeof setTimeout>;

export function showToast(message: string): void {
  useToastMessage.setState(message, true);
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(() => useToastMessage.setState(null, true), SHOWN_MS);
}
