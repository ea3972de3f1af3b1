import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { openSession } from '../../session/session';
import type { Account, Seat, ShelvedBooks } from '../../session/stored';

export function StrandedBooksScreen({ account, stranded }: { account: Account & Seat; stranded: ShelvedBooks }) {
  const { t } = useTranslation();
  return (
    <Gateway title={t('appName')}>
      <Page>
        <Notice icon="book-open-variant" title={t('stranded.title')} body={t('stranded.body')} />
        <Button
          icon="book-arrow-right-outline"
          label={t('stranded.carry')}
          onPress={() => openSession(account, stranded)}
        />
        <Button icon="book-outline" kind="plain" label={t('stranded.leave')} onPress={() => openSession(account)} />
      </Page>
    </Gateway>
  );
}
