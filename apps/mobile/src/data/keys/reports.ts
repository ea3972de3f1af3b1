import type { CutPeriod } from '@mill/core';
import type { Figure } from '../figures';
import { named } from './named';

export const reportsKeys = { entries: named<[span: CutPeriod, figure: Figure, search: string]>('entries') };
