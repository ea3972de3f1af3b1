import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../design/theme';
import { space } from '../design/tokens';
import { describeError } from '../i18n/describe';
import { Button } from './Button';
import { Notice } from './Notice';
import { useShownZone } from './shownZone';

interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={useTheme().colors.primary}
      style={styles.spinner}
    />
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  return (
    <Notice icon="alert-circle-outline" tint="danger" title={t('errors.couldNotOpen')} body={describeError(error)}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

/** Shows its content once the data is there, or else why it is not. */
export function Loaded<Data>({ query, children }: { query: Loading<Data>; children(data: Data): ReactNode }) {
  const zone = useShownZone();
  if (query.error) return <Failure error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <Spinner /> : <Fragment key={zone}>{children(query.data)}</Fragment>;
}

const styles = StyleSheet.create({ spinner: { paddingVertical: space.xl } });
