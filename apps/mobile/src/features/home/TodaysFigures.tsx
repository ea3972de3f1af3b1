import { formatMoney, type Takings } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Card, Section } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { space } from '../../design/tokens';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';

function SmallFigure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={layout.spread}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong" fit>
        {value}
      </Text>
    </View>
  );
}

/** Each method's payments less its refunds, as Reports has them. */
export function TodaysMoney({ takings: { byMethod } }: { takings: Takings }) {
  const { paymentsPaise, refundsPaise } = byMethod.cash;
  return (
    <Card style={[layout.spread, styles.money]}>
      <Stat
        label={t('home.collected')}
        value={formatMoney(paymentsPaise)}
        note={!!refundsPaise && t('home.afterRefunds', { amount: formatMoney(refundsPaise) })}
        tone="primary"
        isLarge
      />
      <View style={styles.otherMethods}>
        {(['upi', 'other'] as const).map((method) => (
          <SmallFigure
            key={method}
            label={t(`methods.${method}`)}
            value={formatMoney(byMethod[method].paymentsPaise)}
          />
        ))}
      </View>
    </Card>
  );
}

export function TodaysWork({ takings }: { takings: Takings }) {
  return (
    <Section title={t('home.today')}>
      <Card>
        <FigureLine label={t('figures.wheat')} value={formatKg(takings.wheatGrams)} />
        <FigureLine label={t('figures.flourOut')} value={formatKg(takings.flourDeliveredGrams)} />
        <FigureLine label={t('figures.charges')} value={formatMoney(takings.chargesPaise)} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  money: { columnGap: 0, paddingVertical: space.xs, paddingHorizontal: space.sm },
  otherMethods: { flexGrow: 1, maxWidth: '100%' },
});
