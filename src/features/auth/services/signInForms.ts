import { t } from 'i18next';
import * as yup from 'yup';
import { ROLES } from '@/domain/kinds';
import { LIMITS } from '@/domain/limits';
import { compactText } from '@/domain/typedText';
import { limitedText } from '@/lib/textRules';

const WHOLE_CODE = /^\d{6,10}$/;

const message = (key: 'email' | 'code' | 'role' | 'name') => () => t(`invalid.${key}`, { ns: 'auth' });

const digitsOf = (typed: string) => compactText(typed).replace(/\D/g, '');

export const emailForm = yup.object({
  email: yup
    .string()
    .defined()
    .transform((typed: string) => compactText(typed).toLowerCase())
    .email(message('email'))
    .matches(/@.+\../, message('email')),
});

export const codeForm = yup.object({
  code: yup.string().defined().transform(digitsOf).matches(WHOLE_CODE, message('code')),
});

export const nameForm = yup.object({ displayName: limitedText(LIMITS.name).required(message('name')) });

export const profileForm = nameForm.shape({ role: yup.string().oneOf(ROLES).required(message('role')) });

/** A code's length is the server's choice, so only one that is pasted or autofilled is known to be whole. */
export function arrivedWhole(before: string, after: string): boolean {
  const [shorter = '', longer = ''] = [before, after].map(digitsOf).sort((a, b) => a.length - b.length);
  const isKeystroke = [...longer].some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
  return WHOLE_CODE.test(digitsOf(after)) && shorter !== longer && !isKeystroke;
}
