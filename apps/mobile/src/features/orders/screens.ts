import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { DeliveryFormScreen } from './DeliveryFormScreen';
import { GiveFlourScreen, readGivingStart } from './GiveFlourScreen';
import { GrindFormScreen } from './GrindFormScreen';
import { IntakeFormScreen, readIntakeStart } from './IntakeFormScreen';
import { OrderScreen, readOrderAhead } from './OrderScreen';

export const ordersScreens: StackScreens = {
  Order: { component: OrderScreen, readAhead: readOrderAhead, title: () => t('titles.Order') },
  IntakeForm: {
    component: IntakeFormScreen,
    readAhead: readIntakeStart,
    title: ({ id }) => t(id ? 'entry.correct' : 'titles.IntakeForm'),
  },
  GiveFlour: { component: GiveFlourScreen, readAhead: readGivingStart, title: () => t('giveFlour.title') },
  GrindForm: { component: GrindFormScreen, title: () => t('titles.GrindForm') },
  DeliveryForm: {
    component: DeliveryFormScreen,
    title: ({ id }) => t(id ? 'entry.correct' : 'titles.DeliveryForm'),
  },
};
