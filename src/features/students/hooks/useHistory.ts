import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocalStore } from '@/lib/localData';
import { readHistoryPage, type HistoryCursor } from '../services/history';

const keyOf = (studentId: string) => ['history', studentId];

export function useHistory(studentId: string) {
  const store = useLocalStore();
  const client = useQueryClient();
  // Every kept page is read again after a change, so the next visit starts from one.
  useEffect(() => () => client.removeQueries({ queryKey: keyOf(studentId) }), [client, studentId]);
  const query = useInfiniteQuery({
    queryKey: keyOf(studentId),
    queryFn: ({ pageParam }) => store.read((db) => readHistoryPage(db, studentId, pageParam)),
    initialPageParam: null as HistoryCursor,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    subscribed: useIsFocused(),
  });

  async function readMore() {
    // A refresh under way would swallow the request, and cancelling it would leave stale rows.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, readMore: query.hasNextPage ? readMore : undefined };
}
