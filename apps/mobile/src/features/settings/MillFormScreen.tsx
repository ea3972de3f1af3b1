import { editMill, QUANTITIES, readMillSettings, toTyped, type Mill } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ChoiceField, QuantityField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { layout } from '../../design/layout';
import { deviceTimeZone } from '../../native/device';
import { useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  name: typedName,
  defaultRateMilliPerKg: typedQuantity(QUANTITIES.rate),
  expectedYieldBps: typedQuantity(QUANTITIES.yield),
  timeZone: z.string(),
});

function MillForm({ mill }: { mill: Mill }) {
  const { t } = useTranslation();
  const books = useBooks();
  const entryForm = useScreenForm({
    schema,
    initial: {
      name: mill.name,
      defaultRateMilliPerKg: toTyped(QUANTITIES.rate, mill.defaultRateMilliPerKg),
      expectedYieldBps: toTyped(QUANTITIES.yield, mill.expectedYieldBps),
      timeZone: mill.timeZone,
    },
    save: (_, changes) => editMill(books, changes),
  });
  const zones = [...new Set([mill.timeZone, deviceTimeZone()])].map((zone) => ({ value: zone, label: zone }));
  return (
    <Form {...entryForm}>
      <TextField name="name" label={t('fields.millName')} autoCapitalize="words" autoFocus />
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
