import { useSettings } from '../settings';

export const useLanguage = () => useSettings((settings) => settings.language);

export const useDirection = () => (useLanguage() === 'ar' ? 'rtl' : 'ltr');

/** Keeps "2:20" or "1–11" in order inside an Arabic sentence. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;

/** Keeps a user's text, in either script, from reordering the sentence around it. */
export const isolated = (text: string) => `\u2068${text}\u2069`;
