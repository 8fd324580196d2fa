/** The most characters that each text may hold. The server's constraints use the same numbers. */
export const LIMITS = {
  name: 60,
  halaqa: 60,
  markNote: 500,
  comment: 500,
  studentNotes: 2000,
  sessionNote: 2000,
  feedback: 2000,
} as const;

/** Counts code points, as Postgres's char_length does. */
export const characterCount = (text: string) => Array.from(text).length;
