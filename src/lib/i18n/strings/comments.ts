export const comments = { en: {}, ar: {} } as const;
