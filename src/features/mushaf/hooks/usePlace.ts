import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** `restingRow` is the top row once scrolling has slowed enough to read, and null until it first has. */
export type Place = StoreApi<{ topRow: number; restingRow: number | null }>;

const REST_MS = 100;

/** The place is a store, so that scrolling renders only the parts that it changes. */
export function usePlace(openingRow: number) {
  const [place] = useState((): Place => createStore(() => ({ topRow: openingRow, restingRow: null })));

  useEffect(() => {
    const rest = () => place.setState(({ topRow }) => ({ restingRow: topRow }));
    let timer: ReturnType<typeof setTimeout> | undefined;
    let frame = requestAnimationFrame(rest);
    function cancel() {
      clearTimeout(timer);
      cancelAnimationFrame(frame);
    }
    const unsubscribe = place.subscribe((now, before) => {
      if (now.topRow === before.topRow) return;
      cancel();
      // After a stall the timer comes before the scroll events that were held up, so it waits a frame more.
      timer = setTimeout(() => (frame = requestAnimationFrame(rest)), REST_MS);
    });
    return () => {
      cancel();
      unsubscribe();
    };
  }, [place]);

  const setTopRow = useCallback((topRow: number) => place.setState({ topRow }), [place]);
  return { place, setTopRow };
}
