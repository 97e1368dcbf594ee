import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {EmptyState} from './EmptyState';

export function LoadingState() {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message ?? t('common.errors.unexpected')}
      action={{label: t('common.tryAgain'), onPress: onRetry}}
    />
  );
}

interface Props<Data> {
  /** The result of an RTK Query hook. */
  query: {data?: Data; error?: {message?: string}; refetch(): unknown};
  /** Keeps showing loaded data when a later refetch fails, so that a form does not lose typed text. */
  keepsData?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a query's loading state, its error state, or its data. */
export function QueryView<Data>({
  query,
  keepsData = false,
  children,
}: Props<Data>) {
  if (query.error && !(keepsData && query.data !== undefined)) {
    return (
      <ErrorState
        message={query.error.message}
        onRetry={() => query.refetch()}
      />
    );
  }
  return query.data === undefined ? (
    <LoadingState />
  ) : (
    <>{children(query.data)}</>
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
