export const auth = {
  en: { tryAssessment: 'Try an assessment' },
  ar: { tryAssessment: 'جرّب التسميع' },
} as const;
