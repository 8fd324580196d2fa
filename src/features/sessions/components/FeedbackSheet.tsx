import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useLocalWrite } from '@/components/useLocalWrite';
import { confirmDiscardTyped, useUnsavedGuard } from '@/components/useUnsavedGuard';
import { LIMITS } from '@/domain/limits';
import { PanelTitle } from '@/features/assessment/components/PanelTitle';
import type { Session } from '@/lib/database/schema';
import { limitedText } from '@/lib/textRules';
import { editFeedback } from '@/sync/writes';

const resolver = yupResolver(yup.object({ feedback: limitedText(LIMITS.feedback) }));

export function FeedbackSheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const { t } = useTranslation('assessment');
  const { control, formState, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { feedback: session.feedback ?? '' },
  });
  const { isDirty } = formState;
  const edit = useLocalWrite((store, text: string) => editFeedback(store, session.id, text || null));
  useUnsavedGuard(isDirty);

  // Saving untouched text would undo an edit that another device made meanwhile.
  const save = handleSubmit(({ feedback }) =>
    isDirty ? edit.mutate(feedback, { onSuccess: onClose }) : onClose(),
  );

  async function close() {
    if (!isDirty || (await confirmDiscardTyped())) onClose();
  }

  return (
    <Sheet label={t('feedback.title')} onClose={close}>
      <PanelTitle title={t('feedback.title')} onClose={close} />
      <FormField
        control={control}
        name="feedback"
        label={t('feedback.title')}
        hideLabel
        placeholder={t('feedback.placeholder')}
        multiline
        autoFocus
      />
      <Button label={t('save')} onPress={save} />
    </Sheet>
  );
}
