import { formatPercent, formatRate, isOwner, isUnusedMill } from '@mill/core';
import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useMill } from '../../data/queries';
import { useFreshRead } from '../../data/useRead';
import type { ScreenProps } from '../../navigation/routes';
import { showOffer, useOffer } from '../../session/earlierBooks';
import { useSession } from '../../session/sessionState';
import { LanguageChips } from '../../shared/LanguageChips';
import { confirmSignOut } from '../../shared/signIn/confirmSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { account } = useSession();
  const owns = isOwner(account.actor);
  const mayJoin = useFreshRead(async (books) => owns && isUnusedMill(books)).data;
  const hasEarlierBooks = useOffer(({ earlier }) => !!earlier);
  const editMill = owns ? () => navigation.navigate('MillForm') : undefined;
  return (
    <Page>
      <Loaded query={useMill()}>
        {(mill) => (
          <Section title={mill.name}>
            <Card>
              <FigureLine
                label={t('fields.defaultRate')}
                value={formatRate(mill.defaultRateMilliPerKg)}
                onPress={editMill}
              />
              <FigureLine
                label={t('fields.expectedYield')}
                value={formatPercent(mill.expectedYieldBps)}
                onPress={editMill}
              />
            </Card>
          </Section>
        )}
      </Loaded>
      <Section title={t('language.title')}>
        <LanguageChips offersPhones />
      </Section>
      <Card>
        {editMill && <ListRow icon="storefront-outline" title={t('titles.MillForm')} onPress={editMill} />}
        {owns && (
          <ListRow
            icon="account-multiple-plus-outline"
            title={t('titles.Members')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {owns && (
          <ListRow
            icon="content-save-outline"
            title={t('titles.Backup')}
            onPress={() => navigation.navigate('Backup')}
          />
        )}
        <ListRow icon="lock-outline" title={t('titles.ChangePin')} onPress={() => navigation.navigate('ChangePin')} />
        <ListRow icon="cellphone" title={t('titles.Phones')} onPress={() => navigation.navigate('Phones')} />
        <ListRow icon="server" title={t('titles.ServerAddress')} onPress={() => navigation.navigate('ServerAddress')} />
        {mayJoin && (
          <ListRow
            icon="account-key-outline"
            title={t('titles.JoinMill')}
            onPress={() => navigation.navigate('JoinMill')}
          />
        )}
        {hasEarlierBooks && <ListRow icon="book-open-variant" title={t('earlierBooks.row')} onPress={showOffer} />}
      </Card>
      <Button kind="danger" icon="logout" label={t('settings.signOut')} onPress={confirmSignOut} />
      <Text variant="caption" tone="muted" isCentered>
        {t('settings.signedInAs', {
          contact: account.contact,
          role: t(`roles.${account.actor.role}`),
          server: account.server,
        })}
      </Text>
    </Page>
  );
}
