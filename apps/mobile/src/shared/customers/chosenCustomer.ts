// How a screen hands a customer back to the one under it. A route's parameters cannot hold a function.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

const chosenFor = new Map<string, string>();

export const handBackCustomer = (askerId: string, customerId: string) => void chosenFor.set(askerId, customerId);

/** Returns the `askerId` to give to the next screen. Its choice arrives once that screen has closed. */
export function useChosenCustomer(onChosen: (customerId: string) => void): string {
  const askerId = useId();
  useFocusEffect(
    useCallback(() => {
      const customerId = chosenFor.get(askerId);
      chosenFor.delete(askerId);
      if (customerId) onChosen(customerId);
    }, [askerId, onChosen]),
  );
  return askerId;
}
