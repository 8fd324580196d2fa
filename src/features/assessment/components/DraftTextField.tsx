import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { LIMITS } from '@/domain/limits';
import { tooLongMessage } from '@/lib/textRules';
import { editDraft, useDraft } from '../store/assessment';

export const DRAFT_TEXTS = ['feedback', 'sessionNote'] as const;

/** Each keystroke goes straight into the draft, so there is nothing to lose by closing it. */
export function DraftTextField({ name }: { name: (typeof DRAFT_TEXTS)[number] }) {
  const { t } = useTranslation('assessment');
  const text = useDraft((draft) => draft[name]);
  return (
    <Field
      hideLabel
      multiline
      label={t(`${name}.title`)}
      placeholder={t(`${name}.placeholder`)}
      value={text}
      error={tooLongMessage(text, LIMITS[name])}
      onChangeText={(typed) => editDraft({ [name]: typed })}
    />
  );
}
