// Prints every word as the app reads it, one JSON object a line.
import { pipeline } from 'node:stream/promises';
import { ayahFromOrdinal, TOTAL_AYAHS } from '@/quran/ayahs';
import { wordsOfAyah } from '@/quran/words';

function* linesByAyah() {
  for (let ordinal = 0; ordinal < TOTAL_AYAHS; ordinal++) {
    yield wordsOfAyah(ayahFromOrdinal(ordinal))
      .map((word) => `${JSON.stringify(word)}\n`)
      .join('');
  }
}

pipeline(linesByAyah, process.stdout).catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` may stop early.
  if (error.code !== 'EPIPE') throw error;
});
