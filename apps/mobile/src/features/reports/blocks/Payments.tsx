import { formatMoney, type Summary } from '@mill/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FigureLine } from '../../../components/FigureLine';
import { Text } from '../../../components/Text';
import { apartFromCash } from '../../../data/figures';
import { space } from '../../../design/tokens';
import { View } from '../../../native/elements';
import { useFigure } from '../useFigure';

function Group({ title, lines }: { title: string; lines: ReactNode[] }) {
  if (!lines.length) return null;
  return (
    <View role="region" aria-label={title}>
      <Text role="heading" variant="caption" tone="muted" style={styles.title}>
        {title}
      </Text>
      {lines}
    </View>
  );
}

/** Who should hand in what, and the money that went round the drawer. */
export function Payments({ summary }: { summary: Summary }) {
  const figure = useFigure(summary);
  const { takers, refundsPaise } = summary;
  const takerLines = takers.map(({ memberId, name, cashPaise }) => (
    <FigureLine
      key={memberId}
      {...figure('taken', { createdBy: memberId, label: name ?? t('members.unknown') })}
      note={t('reports.inCash', { amount: formatMoney(cashPaise) })}
    />
  ));
  const apartLines = apartFromCash(summary).map(({ method, name }) => (
    <FigureLine key={method + name} {...figure(name, { method, label: t(`reports.${method}.${name}`) })} />
  ));
  return (
    <>
      <Group title={t(refundsPaise ? 'reports.takersBeforeRefunds' : 'reports.takers')} lines={takerLines} />
      <Group title={t('reports.apart')} lines={apartLines} />
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: space.md, paddingTop: space.sm } });
