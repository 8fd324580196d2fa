import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Failure } from './Failure';

/** Not RNEUI's Skeleton, whose animation runs on for good after it has gone. */
export function LoadingCards() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <View aria-hidden className="gap-3 p-gutter">
        {[0, 1, 2].map((row) => (
          <View key={row} className="h-[84px] rounded-card bg-track" />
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
