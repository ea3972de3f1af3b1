import type { DuesSide, Period, CutPeriod } from '@mill/core';
import type { Figure } from '../../data/figures';

export type ReportsRoutes = {
  FigureEntries: { period: CutPeriod; figure: Figure; title: string };
  Dues: { period: Period; edge: 'opening' | 'closing'; side: DuesSide; title: string };
};
