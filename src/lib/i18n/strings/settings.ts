export const settings = { en: {}, ar: {} } as const;
