export const students = { en: {}, ar: {} } as const;
