import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenFormCount = create(() => 0);

export function useCountAsOpenForm(): void {
  useEffect(() => {
    useOpenFormCount.setState((count) => count + 1, true);
    return () => useOpenFormCount.setState((count) => count - 1, true);
  }, []);
}

export const isAnyFormOpen = () => useOpenFormCount.getState() > 0;

/** Counts a form that lies under another screen too. */
export const useIsAnyFormOpen = () => useOpenFormCount((count) => count > 0);
