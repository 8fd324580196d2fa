import { Skeleton } from '@rneui/themed';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '@/lib/theme/tokens';
import { Failure } from './Failure';

export function LoadingCards() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <View aria-hidden className="gap-3 p-gutter">
        {[0, 1, 2].map((row) => (
          <Skeleton key={row} animation="none" height={84} style={{ borderRadius: radii.card }} />
        ))}
      </View>
    </View>
  );
}

/** Shows a query's loading and error states, and its children once there is data. */
export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <Failure kind="readFailed" onRetry={query.refetch} /> : <LoadingCards />;
}
