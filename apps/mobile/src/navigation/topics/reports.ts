import type { DuesSide, Period } from '@mill/core';
import type { Figure } from '../../data/figures';

export type ReportsRoutes = {
  FigureEntries: { period: Period; figure: Figure; title: string };
  Dues: { period: Period; edge: 'opening' | 'closing'; side: DuesSide; title: string };
};
