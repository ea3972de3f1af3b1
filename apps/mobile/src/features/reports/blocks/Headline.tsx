import { formatMoney, type Summary } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Rule } from '../../../components/Card';
import { StatGrid } from '../../../components/StatGrid';
import { layout } from '../../../design/layout';
import { useTheme } from '../../../design/theme';
import { space } from '../../../design/tokens';
import { View } from '../../../native/elements';
import { useFigure } from '../useFigure';

interface HeadlineProps {
  summary: Summary;
  onAddExpense(): void;
  onShare(): unknown;
}

/** The six totals that answer "how did we do?". */
export function Headline({ summary, onAddExpense, onShare }: HeadlineProps) {
  const { grounds } = useTheme();
  const figure = useFigure(summary);
  const { netPaise, paymentsPaise, refundsPaise } = summary;
  const toneOf = (paise: number) => (paise < 0 ? 'accent' : 'primary');
  const refundsNote = refundsPaise > 0 && t('reports.afterRefunds', { amount: formatMoney(refundsPaise) });
  return (
    <Card role="region" aria-label={t('reports.totals')}>
      <View style={[styles.band, grounds.surfaceMuted]}>
        <StatGrid
          variant="title"
          stats={[
            { ...figure('net'), tone: toneOf(netPaise), note: t('reports.netNote') },
            { ...figure('charges'), note: t('reports.chargesNote') },
          ]}
        />
      </View>
      <View style={styles.band}>
        <StatGrid
          stats={[
            { ...figure('payments'), tone: toneOf(paymentsPaise), note: refundsNote },
            { ...figure('expenses'), tone: 'accent' },
            figure('wheat'),
            figure('flourOut'),
          ]}
        />
      </View>
      <Rule />
      <View style={styles.actions}>
        <Button isPaired kind="plain" icon="plus" label={t('titles.ExpenseForm')} onPress={onAddExpense} />
        <Button isPaired kind="plain" icon="share-variant-outline" label={t('reports.share')} onPress={onShare} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ band: { paddingTop: space.xs }, actions: { ...layout.wrap, gap: 0 } });
