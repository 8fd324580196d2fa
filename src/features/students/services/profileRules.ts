import { t } from 'i18next';
import * as yup from 'yup';
import { LIMITS } from '@/domain/limits';
import { compactText, parseWholeNumber } from '@/domain/typedText';
import { asTyped, ayahMessage, ayahOf, type TypedAyah } from '@/features/assessment/services/setupForm';
import type { Student } from '@/lib/database/schema';
import { limitedText } from '@/lib/textRules';
import type { StudentDetails } from '@/sync/writes';

const FIRST_BIRTH_YEAR = 1900;

// The position is one form value, so that a pull cannot pair its surah with an ayah typed for another.
export const joinPosition = ({ surah, ayah }: TypedAyah) => `${surah}:${ayah}`;

export function splitPosition(position: string): TypedAyah {
  const [surah, ...typed] = position.split(':');
  return { surah: Number(surah), ayah: typed.join(':') };
}

export const profileSchema = yup.object({
  name: limitedText(LIMITS.name).required(() => t('students:profile.nameMissing')),
  birthYear: yup
    .string()
    .defined()
    .transform(compactText)
    .test('year', (text, context) => {
      const year = parseWholeNumber(text) ?? NaN;
      const years = { first: FIRST_BIRTH_YEAR, last: new Date().getFullYear() };
      if (text === '' || (year >= years.first && year <= years.last)) return true;
      return context.createError({ message: t('students:profile.birthYearInvalid', years) });
    }),
  halaqa: limitedText(LIMITS.halaqa),
  notes: limitedText(LIMITS.studentNotes),
  position: yup
    .string()
    .defined()
    .transform(compactText)
    .test('ayah', (text, context) => {
      const message = ayahMessage(splitPosition(text));
      return !message || context.createError({ message });
    }),
});

export type ProfileValues = yup.InferType<typeof profileSchema>;

export const profileValuesOf = (student: Student): ProfileValues => ({
  name: student.name,
  birthYear: String(student.birthYear ?? ''),
  halaqa: student.halaqa ?? '',
  notes: student.notes ?? '',
  position: joinPosition(asTyped(student.position)),
});

/** Only what the teacher changed, so that another device's edits to the other fields stand. */
export const changedDetails = (
  values: ProfileValues,
  changed: Partial<Record<keyof ProfileValues, boolean>>,
): Partial<StudentDetails> => ({
  ...(changed.name && { name: values.name }),
  ...(changed.birthYear && { birthYear: parseWholeNumber(values.birthYear) }),
  ...(changed.halaqa && { halaqa: values.halaqa || null }),
  ...(changed.notes && { notes: values.notes || null }),
  ...(changed.position && { position: ayahOf(splitPosition(values.position)) }),
});
