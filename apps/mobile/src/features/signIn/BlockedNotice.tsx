import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { resumeSession } from '../../session/session';

export function BlockedNotice({ reason }: { reason: 'otherTab' | 'insecure' }) {
  return (
    <Notice icon="web" tint="accent" title={t(`blocked.${reason}.title`)} body={t(`blocked.${reason}.body`)}>
      <Button icon="refresh" label={t('common.retry')} onPress={resumeSession} />
    </Notice>
  );
}
