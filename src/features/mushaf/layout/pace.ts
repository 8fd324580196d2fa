import type { Passage } from './passage';

/** From a beginner's halting recitation to a quick review. */
const WORDS_A_MINUTE = [20, 35, 55, 80, 110];

/** Auto-scroll's pace in points a second. It follows the words, so the text's size does not change it. */
export const scrollPace = ({ height, wordCount }: Pick<Passage, 'height' | 'wordCount'>, speed: number) =>
  ((WORDS_A_MINUTE[speed - 1] ?? 0) / 60) * (height / wordCount);

interface Glide {
  position: number;
  /** The scroller's offset a frame ago. */
  seen: number;
  waitMs: number;
}

const YIELD_MS = 200;
/** After a stall, or a spell in the background, the text goes on from where it was. */
const LONGEST_FRAME_MS = 100;
const ROUNDING = 1;

export function restingAt(offset: number): Glide {
  'worklet';
  return { position: offset, seen: offset, waitMs: YIELD_MS };
}

/** One frame of auto-scroll. It gives way to anything else that moves the text, and goes on from there. */
export function glide(before: Glide, frame: { offset: number; elapsed: number; pace: number }): Glide {
  'worklet';
  const { offset, elapsed, pace } = frame;
  const { position, seen, waitMs } = before;
  const movedByOthers =
    waitMs > 0 ? offset !== seen : offset < seen - ROUNDING || offset > position + ROUNDING;
  if (movedByOthers) return restingAt(offset);
  if (waitMs > elapsed) return { position, seen, waitMs: waitMs - elapsed };
  return {
    position: position + (pace * Math.min(elapsed, LONGEST_FRAME_MS)) / 1000,
    seen: offset,
    waitMs: 0,
  };
}
