export const sync = { en: {}, ar: {} } as const;
