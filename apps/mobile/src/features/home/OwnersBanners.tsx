import { countToCheck } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { useBackupStanding } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useRead } from '../../data/useRead';
import { useNavigator } from '../../navigation/routes';

export function OwnersBanners() {
  const navigator = useNavigator();
  const { data: count } = useRead([queryKeys.toCheckCount(), countToCheck]);
  const { data: backup } = useBackupStanding();
  return (
    <>
      {!!count && <Banner text={t('toCheck.banner', { count })} onPress={() => navigator.navigate('ToCheck')} />}
      {backup?.isOverdue && (
        <Banner
          icon="content-save-alert-outline"
          text={t(backup.lastBackupAt ? 'home.backupOld' : 'home.backupNone')}
          onPress={() => navigator.navigate('Backup')}
        />
      )}
    </>
  );
}
