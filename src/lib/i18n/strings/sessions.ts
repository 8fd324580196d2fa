export const sessions = { en: {}, ar: {} } as const;
