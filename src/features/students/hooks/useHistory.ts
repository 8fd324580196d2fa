import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLocalStore } from '@/lib/localData';
import { readHistoryPage, type HistoryCursor, type HistoryEntry } from '../services/history';

const keyOf = (studentId: string) => ['historyPages', studentId];
const joinPages = ({ pages }: { pages: { entries: HistoryEntry[] }[] }) =>
  pages.flatMap((page) => page.entries);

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
    select: joinPages,
    subscribed: useIsFocused(),
  });

  // The list asks only once, and a pull can cancel the read, so the wish is kept until rows come.
  const [rowsSeen, setRowsSeen] = useState<number>();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsPage = rowsSeen === data?.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsPage) void fetchNextPage();
  }, [needsPage, fetchNextPage]);

  return { query, readMore: () => setRowsSeen(data?.length) };
}
