import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useRef } from 'react';
import { FormMessage } from '../../components/form/useEntryForm';
import { useNavigator } from '../../navigation/routes';
import { useChosenCustomer } from '../../shared/customers/chosenCustomer';

/** Opens the picker for a walk-in. Resolves to the customer, or to undefined if the user comes back without one. */
export function useAskForName(): () => Promise<string | undefined> {
  const navigator = useNavigator();
  const answer = useRef<(customerId?: string) => void>(undefined);
  const settle = useCallback((customerId?: string) => answer.current?.(customerId), []);
  const askerId = useChosenCustomer(settle);
  // It runs after a choice has been handed over, and a promise keeps its first answer.
  useFocusEffect(useCallback(() => settle(), [settle]));
  return () =>
    new Promise((resolve) => {
      answer.current = resolve;
      navigator.navigate('PickCustomer', { askerId, withoutWalkIn: true });
    });
}

/** For a save that cannot go on without the name. */
export function useRequireName(): () => Promise<string> {
  const askForName = useAskForName();
  return async () => {
    const customerId = await askForName();
    if (!customerId) throw new FormMessage('root', t('walkIn.needsName'));
    return customerId;
  };
}
