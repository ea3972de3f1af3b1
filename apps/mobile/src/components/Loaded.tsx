import { t } from 'i18next';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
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

/** Most reads end sooner. A spinner would only flash, and drawing it would hold them up. */
const SPINNER_AFTER_MS = 400;

export function Spinner() {
  const { colors } = useTheme();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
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
