import { t } from 'i18next';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Notice } from '../../components/Notice';
import { appPin, unlock } from '../../session/pin';
import { useSession } from '../../session/sessionState';
import { SignInScreen } from '../../shared/signIn/SignInScreen';
import { PinForm } from './PinForm';

export function LockScreen() {
  const { account } = useSession();
  const [hasForgotten, setHasForgotten] = useState(false);

  if (hasForgotten) return <SignInScreen onlyAs={account} onBack={() => setHasForgotten(false)} />;
  return (
    <Gateway title={t('appName')}>
      <PinForm
        guard={appPin}
        label={t('pin.label')}
        submitIcon="lock-open-outline"
        submitLabel={t('pin.unlock')}
        onAccepted={unlock}
        notice={<Notice icon="lock-outline" title={t('pin.enter')} />}
      >
        <Button kind="plain" icon="help-circle-outline" label={t('pin.forgot')} onPress={() => setHasForgotten(true)} />
      </PinForm>
    </Gateway>
  );
}
