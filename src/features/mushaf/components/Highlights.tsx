import { useStore } from 'zustand';
import type { Place } from '../hooks/usePlace';
import type { Passage } from '../layout/passage';
import type { WordStates } from '../layout/wordStates';
import { Highlight } from './Highlight';

interface Props {
  passage: Passage;
  place: Place;
  states: WordStates;
  rowsInView: number;
}

/** The highlights within a screen or two of the view. They lie under the canvases, so marking repaints none. */
export function Highlights({ passage, place, states, rowsInView }: Props) {
  const screen = useStore(place, ({ topRow }) => Math.floor(topRow / rowsInView));
  const { firstWord, lastWord } = passage.wordsAround((screen - 1) * rowsInView, (screen + 3) * rowsInView);
  return [...states]
    .filter(([word]) => word >= firstWord && word <= lastWord)
    .map(([word, state]) => <Highlight key={word} passage={passage} word={word} {...state} />);
}
