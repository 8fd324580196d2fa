import { randomUUID } from 'node:crypto';

import type { FinishedAssessment } from '@/sync/writes';

/** A memorization that ends at 2:20 and scores 75, unless `details` says otherwise. */
export const assessmentOf = (
  studentId: string,
  details?: Partial<FinishedAssessment>,
): FinishedAssessment => ({
  id: randomUUID(),
  studentId,
  type: 'memorization',
  range: { start: { surah: 2, ayah: 17 }, end: { surah: 2, ayah: 20 } },
  ayahCount: 4,
  wordCount: 40,
  marks: [
    { surah: 2, ayah: 17, wordIndex: 0, type: 'forgetting', note: `"قف" 'هنا' 100% \\ 🌙` },
    { surah: 2, ayah: 18, wordIndex: 1, type: 'tajweed', note: null },
    { surah: 2, ayah: 18, wordIndex: 2, type: 'tajweed', note: '007' },
  ],
  feedback: null,
  sessionNote: null,
  ...details,
});

export const endingAt = (ayah: number) => ({
  range: { start: { surah: 2, ayah: 1 }, end: { surah: 2, ayah } },
});
