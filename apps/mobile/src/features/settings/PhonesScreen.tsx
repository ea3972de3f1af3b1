import { t } from 'i18next';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useFreshRead } from '../../data/useRead';
import { useSession } from '../../session/sessionState';
import { PhoneRows } from './PhoneRows';

export function PhonesScreen() {
  const { api, account } = useSession();
  const phones = useFreshRead(() => api.listPhones());
  return (
    <Page>
      <Text tone="muted">{t('phones.body')}</Text>
      <Loaded query={phones}>
        {(all) => (
          <Card>
            <PhoneRows
              phones={all.filter(({ memberId }) => memberId === account.actor.id)}
              onSignedOut={phones.refetch}
            />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
