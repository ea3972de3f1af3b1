import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import type { Loading } from '../data/queries';
import { layout } from '../design/layout';
import { useTheme } from '../design/theme';
import { space, type Tint } from '../design/tokens';
import { describeError } from '../i18n/describe';
import { useSession } from '../session/sessionState';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page} {...props} />;
}

export function usePullToSync() {
  const { sync } = useSession();
  const { colors } = useTheme();
  const [isPulling, setIsPulling] = useState(false);
  const pull = () => {
    setIsPulling(true);
    void sync.syncNow().then(() => setIsPulling(false));
  };
  return <RefreshControl refreshing={isPulling} onRefresh={pull} colors={[colors.header]} tintColor={colors.primary} />;
}

interface NoticeProps {
  icon: IconName;
  title: string;
  body?: string;
  tint?: Tint;
  children?: ReactNode;
}

/** The centred picture and words of an empty list, a failure or a first step. */
export function Notice({ icon, title, body, tint = 'primary', children }: NoticeProps) {
  return (
    <View style={styles.notice}>
      <IconTile name={icon} tint={tint} isLarge />
      <Text role="heading" variant="section" isCentered fit>
        {title}
      </Text>
      {!!body && (
        <Text tone="muted" isCentered style={styles.body}>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('common.loading')}
      color={useTheme().colors.primary}
      style={styles.notice}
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
  if (query.error) return <Failure error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <Spinner /> : children(query.data);
}

const styles = StyleSheet.create({
  notice: { ...layout.centered, gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.md },
  body: { maxWidth: '100%' },
});
