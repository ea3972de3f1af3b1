import { formatCount, type Summary } from '@mill/core';
import { t } from 'i18next';
import { Card } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { dotted } from '../../../i18n/describe';
import { useNavigator } from '../../../navigation/routes';
import { effectOf, personOf } from './effectWords';

export function ChangesCard({ summary: { period, changes } }: { summary: Summary }) {
  const navigator = useNavigator();
  if (!changes) return null;
  const counts = changes.people.map(({ name, count }) =>
    t('changes.counted', { name: personOf(name), number: formatCount(count) }),
  );
  return (
    <Card>
      <FigureLine
        label={t('changes.title')}
        {...effectOf(changes)}
        note={dotted(...counts)}
        onPress={() => navigator.push('Changes', { period })}
      />
    </Card>
  );
}
