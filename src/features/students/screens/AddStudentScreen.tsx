import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useLocalWrite } from '@/components/useLocalWrite';
import { confirmDiscardTyped } from '@/components/useUnsavedGuard';
import { cleanText, searchKey } from '@/domain/typedText';
import { PanelTitle } from '@/features/assessment/components/PanelTitle';
import { isolated } from '@/lib/i18n/language';
import type { ScreenProps } from '@/lib/routes';
import { addStudent } from '@/sync/writes';
import { useRoster } from '../hooks/useRoster';
import { profileSchema } from '../services/profileRules';

const resolver = yupResolver(profileSchema.pick(['name']));

export function AddStudentScreen({ navigation }: ScreenProps<'AddStudent'>) {
  const { t } = useTranslation('students');
  const { control, handleSubmit, reset, setFocus } = useForm({ resolver, defaultValues: { name: '' } });
  const typed = cleanText(useWatch({ control, name: 'name' }));
  const typedKey = searchKey(typed);
  const isTaken = useRoster().data?.some(({ nameKey }) => nameKey === typedKey);
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  const [isAddingSeveral, setAddingSeveral] = useState(false);
  const add = useLocalWrite(addStudent);
  // A second tap can come before the first has rendered anything.
  const isSaving = useRef(false);

  async function submit(onValid: (name: string) => void) {
    if (isSaving.current) return;
    isSaving.current = true;
    await handleSubmit(
      ({ name }) => onValid(name),
      () => (isSaving.current = false),
    )();
  }

  const saveAndOpen = () =>
    submit((name) =>
      add.mutate(name, {
        onSuccess: (studentId) => navigation.replace('StudentDetail', { studentId }),
        onError: () => (isSaving.current = false),
      }),
    );

  const saveAndContinue = () =>
    submit((name) => {
      setAddingSeveral(true);
      setFocus('name');
      // Emptied before the write, or it would swallow the first letters of the next name.
      reset({ name: '' }, { keepFieldsRef: true });
      isSaving.current = false;
      add.mutate(name, {
        onSuccess: () => setLastAdded(name),
        onError: () => reset({ name }, { keepFieldsRef: true }),
      });
    });

  async function close() {
    if (typed === '' || (await confirmDiscardTyped())) navigation.goBack();
  }

  return (
    <Sheet label={t('add')} onClose={close}>
      <PanelTitle title={t('add')} onClose={close} />
      {lastAdded !== null && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          text={t('added', { name: isolated(lastAdded) })}
        />
      )}
      <FormField
        control={control}
        name="name"
        label={t('profile.name')}
        hint={typed !== '' && isTaken && !add.isPending ? t('nameTaken') : undefined}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        enterKeyHint={isAddingSeveral ? 'next' : 'done'}
        onSubmitEditing={isAddingSeveral ? saveAndContinue : saveAndOpen}
      />
      <Button label={t('addAnother')} tone="brand" disabled={typed === ''} onPress={saveAndContinue} />
      {isAddingSeveral && typed === '' ? (
        <Button label={t('done')} onPress={close} />
      ) : (
        <Button label={t('save')} onPress={saveAndOpen} />
      )}
    </Sheet>
  );
}
