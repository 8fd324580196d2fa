import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import type { Place } from '../hooks/usePlace';
import type { Passage } from '../layout/passage';
import { TouchRow, type TouchRowProps } from './TouchRow';

interface Props extends Pick<TouchRowProps, 'states' | 'actions'> {
  passage: Passage;
  place: Place;
  rowsInView: number;
}

/** A screen reader moves on to a row just out of view, which scrolls it in and brings the next. */
const ROWS_AROUND = 4;

/** Targets for fingers and screen readers over the rows in view. They follow when scrolling rests. */
export function TouchLayer({ passage, place, rowsInView, states, actions }: Props) {
  const topRow = useDeferredValue(useStore(place, ({ restingRow }) => restingRow));
  if (topRow === null) return null;
  return passage
    .rows(topRow - ROWS_AROUND, topRow + rowsInView + ROWS_AROUND)
    .map(({ row, index }) => (
      <TouchRow
        key={index}
        row={row}
        index={index}
        metrics={passage.metrics}
        states={states}
        actions={actions}
      />
    ));
}
