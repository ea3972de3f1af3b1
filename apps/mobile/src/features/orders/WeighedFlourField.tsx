import { expectedFlourGrams, QUANTITIES } from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { QuantityField } from '../../components/form/fields';
import { soFar } from '../../components/form/schemas';
import { formatKg } from '../../i18n/weights';
import { yieldWarning } from './yieldWarning';

interface WeighedFlourFieldProps {
  name: string;
  label: string;
  wheatGrams: number | undefined;
  yieldBps: number;
}

/** Left blank, the flour is the expected weight, and is marked as not weighed. */
export function WeighedFlourField({ name, label, wheatGrams, yieldBps }: WeighedFlourFieldProps) {
  const flourGrams = soFar(QUANTITIES.weight, useWatch({ name }) ?? '');
  const expected = wheatGrams && formatKg(expectedFlourGrams(wheatGrams, yieldBps));
  const warning = !!wheatGrams && yieldWarning(flourGrams, wheatGrams, yieldBps);
  return (
    <>
      <QuantityField
        {...{ name, label }}
        quantity={QUANTITIES.weight}
        hint={!!expected && t('finish.flourIfBlank', { flour: expected })}
      />
      {warning && <Banner text={warning} />}
    </>
  );
}
