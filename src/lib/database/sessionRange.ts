import { sessions, type Session } from '@/lib/database/schema';
import type { AyahRange } from '@/quran/types';

export const rangeOf = (
  session: Pick<Session, 'startSurah' | 'startAyah' | 'endSurah' | 'endAyah'>,
): AyahRange => ({
  start: { surah: session.startSurah, ayah: session.startAyah },
  end: { surah: session.endSurah, ayah: session.endAyah },
});

const { startSurah, startAyah, endSurah, endAyah } = sessions;
export const RANGE_COLUMNS = { startSurah, startAyah, endSurah, endAyah };
