import type { StackScreens } from '../../navigation/stackScreen';
import { DuesScreen } from './DuesScreen';
import { FigureEntriesScreen, readEntriesAhead } from './FigureEntriesScreen';

export const reportsScreens: StackScreens = {
  FigureEntries: {
    component: FigureEntriesScreen,
    readAhead: readEntriesAhead,
    title: ({ title }) => title,
    isOwners: true,
  },
  Dues: { component: DuesScreen, title: ({ title }) => title, isOwners: true },
};
