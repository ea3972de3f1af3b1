import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { DeliveryFormScreen } from './DeliveryFormScreen';
import { GiveFlourScreen } from './GiveFlourScreen';
import { GrindFormScreen } from './GrindFormScreen';
import { IntakeFormScreen } from './IntakeFormScreen';
import { OrderScreen } from './OrderScreen';

export const ordersScreens: StackScreens = {
  Order: { component: OrderScreen, title: () => t('titles.Order') },
  IntakeForm: { component: IntakeFormScreen, title: ({ id }) => t(id ? 'entry.correct' : 'titles.IntakeForm') },
  GiveFlour: { component: GiveFlourScreen, title: () => t('giveFlour.title') },
  GrindForm: { component: GrindFormScreen, title: () => t('titles.GrindForm') },
  DeliveryForm: {
    component: DeliveryFormScreen,
    title: ({ id }) => t(id ? 'entry.correct' : 'titles.DeliveryForm'),
  },
};
