import { editMill, QUANTITIES, readMillSettings, readUpiId, toTyped, type Mill } from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { ChoiceField, QuantityField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { deviceTimeZone } from '../../native/device';
import { View } from '../../native/elements';
import { useScreenForm } from '../../shared/useScreenForm';
import { distinctZones } from './distinctZones';

const typedUpiId = z.string().transform((input, context) => {
  const upiId = readUpiId(input);
  if (input.trim() && !upiId) context.issues.push({ code: 'custom', input, message: t('settings.notUpiId') });
  return upiId;
});

const schema = z.object({
  name: typedName,
  defaultRateMilliPerKg: typedQuantity(QUANTITIES.rate),
  expectedYieldBps: typedQuantity(QUANTITIES.yield),
  roundOffLimitPaise: typedQuantity(QUANTITIES.optionalAmount),
  upiId: typedUpiId,
  timeZone: z.string(),
});

function MillForm({ mill }: { mill: Mill }) {
  const books = useBooks();
  const entryForm = useScreenForm({
    schema,
    initial: {
      name: mill.name,
      defaultRateMilliPerKg: toTyped(QUANTITIES.rate, mill.defaultRateMilliPerKg),
      expectedYieldBps: toTyped(QUANTITIES.yield, mill.expectedYieldBps),
      roundOffLimitPaise: toTyped(QUANTITIES.optionalAmount, mill.roundOffLimitPaise),
      upiId: mill.upiId ?? '',
      timeZone: mill.timeZone,
    },
    save: (_, changes) => editMill(books, changes),
  });
  const zones = distinctZones(mill.timeZone, deviceTimeZone()).map((zone) => ({ value: zone, label: zone }));
  return (
    <Form {...entryForm}>
      <TextField name="name" label={t('fields.millName')} autoCapitalize="words" />
      <QuantityField
        name="defaultRateMilliPerKg"
        label={t('fields.defaultRate')}
        hint={t('settings.rateHint')}
        quantity={QUANTITIES.rate}
      />
      <QuantityField
        name="expectedYieldBps"
        label={t('fields.expectedYield')}
        hint={t('settings.yieldHint')}
        quantity={QUANTITIES.yield}
      />
      <QuantityField
        name="roundOffLimitPaise"
        label={t('settings.roundOffLimit')}
        hint={t('settings.roundOffLimitHint')}
        quantity={QUANTITIES.optionalAmount}
      />
      <TextField
        name="upiId"
        label={t('settings.upiId')}
        hint={t('settings.upiIdHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {zones.length > 1 && (
        <View style={layout.tight}>
          <ChoiceField name="timeZone" label={t('fields.timeZone')} options={zones} />
          <Text variant="caption" tone="muted">
            {t('fields.zoneHint')}
          </Text>
        </View>
      )}
    </Form>
  );
}

export function MillFormScreen() {
  return <Loaded query={useFreshRead(readMillSettings)}>{(mill) => <MillForm mill={mill} />}</Loaded>;
}
