import { formatMoney, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { useNavigator, type Routes } from '../../../navigation/routes';
import { CustomerRow } from '../../../shared/customers/CustomerRow';
import { useFigure } from '../useFigure';

export function Dues({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const figure = useFigure(summary);
  const { dues, period, broughtForwardPaise, chargesPaise, paymentsPaise, writtenOffPaise } = summary;
  const balances = (label: string, paise: number, edge: Routes['Dues']['edge'], side: Routes['Dues']['side']) => ({
    label,
    value: formatMoney(paise),
    onPress: () => navigator.push('Dues', { period, edge, side, title: label }),
  });
  if (
    ![dues.owedPaise, dues.advancePaise, broughtForwardPaise, chargesPaise, paymentsPaise, writtenOffPaise].some(
      Boolean,
    )
  )
    return null;
  return (
    <>
      <Section title={t('reports.dues.title')}>
        <Card>
          <FigureLine {...balances(t('reports.dues.opening'), dues.openingPaise, 'opening', 'both')} />
          {broughtForwardPaise !== 0 && <FigureLine sign="+" {...figure('broughtForward')} />}
          {chargesPaise !== 0 && <FigureLine sign="+" {...figure('charges')} />}
          {paymentsPaise !== 0 && <FigureLine sign="−" {...figure('payments')} />}
          {writtenOffPaise !== 0 && <FigureLine sign="−" {...figure('writtenOff')} />}
          <FigureLine
            sign="="
            {...balances(t('reports.dues.closing'), dues.closingPaise, 'closing', 'both')}
            note={dues.closingPaise < 0 && t('reports.dues.ahead')}
          />
        </Card>
        {(dues.owedPaise > 0 || dues.advancePaise > 0) && (
          <Card>
            {dues.owedPaise > 0 && (
              <FigureLine {...balances(t('reports.dues.owed'), dues.owedPaise, 'closing', 'owed')} tone="accent" />
            )}
            {dues.advancePaise > 0 && (
              <FigureLine
                {...balances(t('reports.dues.advances'), dues.advancePaise, 'closing', 'advance')}
                tone="primary"
              />
            )}
          </Card>
        )}
      </Section>
      {dues.largestDebts.length > 0 && (
        <Section title={t('reports.dues.largest')}>
          <Card>
            {dues.largestDebts.map((customer, place) => (
              <CustomerRow key={place} customer={customer} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
