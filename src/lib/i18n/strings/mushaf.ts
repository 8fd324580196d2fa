export const mushaf = { en: {}, ar: {} } as const;
