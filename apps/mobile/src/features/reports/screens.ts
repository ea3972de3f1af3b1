import type { StackScreens } from '../../navigation/stackScreen';
import { DuesScreen } from './DuesScreen';
import { FigureEntriesScreen } from './FigureEntriesScreen';

export const reportsScreens: StackScreens = {
  FigureEntries: { component: FigureEntriesScreen, title: ({ title }) => title, isOwners: true },
  Dues: { component: DuesScreen, title: ({ title }) => title, isOwners: true },
};
