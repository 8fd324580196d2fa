import { t } from 'i18next';
import * as yup from 'yup';
import { characterCount } from '@/domain/limits';
import { cleanText } from '@/domain/typedText';

export function tooLongMessage(text: string, limit: number): string | undefined {
  const length = characterCount(cleanText(text));
  return length > limit ? t('tooLong', { length, limit }) : undefined;
}

/** A form field that is cleaned, then held to one of LIMITS. */
export const limitedText = (limit: number) =>
  yup
    .string()
    .defined()
    .transform(cleanText)
    .test('limit', (text, context) => {
      const message = tooLongMessage(text, limit);
      return message ? context.createError({ message }) : true;
    });
