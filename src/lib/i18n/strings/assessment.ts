export const assessment = { en: {}, ar: {} } as const;
