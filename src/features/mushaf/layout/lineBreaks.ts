export interface Paragraph {
  widths: Uint16Array;
  lineWidth: number;
  leastGap: number;
}

/** The fewest lines that hold the paragraph. */
export function countLines({ widths, lineWidth, leastGap }: Paragraph): number {
  let lines = 0;
  let room = 0;
  for (let at = 0; at < widths.length; at++) {
    const width = widths[at]!;
    if (width > room) {
      lines += 1;
      room = lineWidth;
    }
    room -= width + leastGap;
  }
  return lines;
}

interface Breaking {
  end: number;
  lines: number;
  unevenness: number;
  before?: Breaking;
}

/**
 * Where each of those lines ends, chosen so that their gaps stretch as evenly as they can.
 * A last line that would stretch by more than `lastLineStretch` is centred, and costs no more than that.
 */
export function breakEvenly({ widths, lineWidth, leastGap }: Paragraph, lastLineStretch: number): number[] {
  const best: Breaking[] = [{ end: 0, lines: 0, unevenness: 0 }];
  for (let end = 1; end <= widths.length; end++) {
    let room = lineWidth + leastGap;
    for (let start = end - 1; start >= 0; start--) {
      room -= widths[start]! + leastGap;
      const rival = best[end];
      if (room < 0 && rival) break;
      const before = best[start]!;
      // A word alone has no gap to stretch, so it counts double.
      const stretch = room / Math.max(end - start - 1, 0.5);
      const charged = end === widths.length ? Math.min(stretch, lastLineStretch) : stretch;
      const lines = before.lines + 1;
      const unevenness = before.unevenness + charged ** 2;
      if (!rival || (lines - rival.lines || unevenness - rival.unevenness) < 0) {
        best[end] = { end, lines, unevenness, before };
      }
    }
  }
  const ends: number[] = [];
  for (let line = best.at(-1); line?.before; line = line.before) ends.unshift(line.end);
  return ends;
}
