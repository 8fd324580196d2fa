export const notifications = { en: {}, ar: {} } as const;
