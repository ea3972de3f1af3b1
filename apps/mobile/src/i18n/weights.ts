import { formatKilos } from '@mill/core';
import { t } from 'i18next';

export const formatKg = (grams: number) => t('common.kg', { kilos: formatKilos(grams) });
