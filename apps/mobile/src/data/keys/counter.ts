import type { Payer, Visit } from '@mill/core';
import { named } from './named';

export const counterKeys = {
  payersDues: named<[payer: Payer, paymentId?: string]>('payersDues'),
  visit: named<[visit: Visit]>('visit'),
  walkInJob: named<[orderId: string]>('walkInJob'),
};
