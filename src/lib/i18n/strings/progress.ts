export const progress = { en: {}, ar: {} } as const;
