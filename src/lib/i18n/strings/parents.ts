export const parents = { en: {}, ar: {} } as const;
