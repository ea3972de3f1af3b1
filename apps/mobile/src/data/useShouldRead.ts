import { useNavigation } from '@react-navigation/native';
import { useIsNotSaving } from './savingScreen';

/**
 * For a query's `enabled`: only the screen in view reads, and a tab that is drawn ahead until it has its first answer.
 * A function, so that no screen is drawn again just because it was covered.
 */
export function useShouldRead() {
  const navigation = useNavigation();
  const isNotSaving = useIsNotSaving();
  return ({ state }: { state: { data: unknown } }) => {
    const isDrawnAhead = state.data === undefined && !!navigation.getParent()?.isFocused();
    return isNotSaving() && (navigation.isFocused() || isDrawnAhead);
  };
}
