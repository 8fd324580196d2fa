export const SESSION_TYPES = ['memorization', 'review'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const ROLES = ['teacher', 'parent'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
