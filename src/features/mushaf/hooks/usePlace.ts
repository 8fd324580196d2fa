import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** `restingRow` is the top row once scrolling has slowed enough to read, and null until it first has. */
export type Place = StoreApi<{ topRow: number; restingRow: number | null }>;

const REST_MS = 120;

/** The place is a store, so that scrolling renders only the parts that it changes. */
export function usePlace(openingRow: number) {
  const [place] = useState((): Place => createStore(() => ({ topRow: openingRow, restingRow: null })));

  useEffect(() => {
    const rest = () => place.setState(({ topRow }) => ({ restingRow: topRow }));
    let timer = setTimeout(rest, REST_MS);
    const unsubscribe = place.subscribe((now, before) => {
      if (now.topRow === before.topRow) return;
      clearTimeout(timer);
      timer = setTimeout(rest, REST_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [place]);

  const setTopRow = useCallback((topRow: number) => place.setState({ topRow }), [place]);
  return { place, setTopRow };
}
