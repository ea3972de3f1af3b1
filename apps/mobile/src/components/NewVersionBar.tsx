import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../design/layout';
import { space } from '../design/tokens';
import { useSwitchToNewVersion } from '../native/appVersion';
import { View } from '../native/elements';
import { Button } from './Button';
import { useIsAnyFormOpen } from './form/openForms';
import { Text } from './Text';

/** Switching reloads the page, so it is never offered while a form is open. */
export function NewVersionBar() {
  const switchToNewVersion = useSwitchToNewVersion();
  const isFormOpen = useIsAnyFormOpen();
  if (!switchToNewVersion || isFormOpen) return null;
  return (
    <View role="status" style={[layout.page, layout.spread, styles.bar]}>
      <Text style={layout.start}>{t('newVersion.ready')}</Text>
      <Button kind="tinted" icon="update" label={t('newVersion.update')} onPress={switchToNewVersion} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.xs } });
