import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '@/components/Toast';
import { useLocalWrite } from '@/components/useLocalWrite';
import { confirmDiscardTyped } from '@/components/useUnsavedGuard';
import type { TypedAyah } from '@/features/assessment/services/setupForm';
import type { Student } from '@/lib/database/schema';
import { updateStudent, type StudentDetails } from '@/sync/writes';
import {
  changedDetails,
  joinPosition,
  profileSchema,
  profileValuesOf,
  splitPosition,
  type ProfileValues,
} from '../services/profileRules';

export type ProfileDraft = ReturnType<typeof useProfileForm>;

/** Follows the stored student, except in the fields that the teacher is changing. */
export function useProfileForm(student: Student) {
  const { t } = useTranslation('students');
  const stored = profileValuesOf(student);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: yupResolver(profileSchema),
    mode: 'onTouched',
    values: stored,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields } = formState;
  const update = useLocalWrite((store, details: Partial<StudentDetails>) =>
    updateStudent(store, student.id, details),
  );

  const { field, fieldState } = useController({ control, name: 'position' });
  const typed = splitPosition(field.value);
  const position = {
    typed,
    error: fieldState.error?.message,
    change: (part: Partial<TypedAyah>) =>
      setValue('position', joinPosition({ ...typed, ...part }), { shouldDirty: true, shouldValidate: true }),
  };

  function settle(values: ProfileValues) {
    reset(values, { keepDirtyValues: false, keepErrors: false });
    Keyboard.dismiss();
  }

  const save = handleSubmit(
    (values) =>
      update.mutate(changedDetails(values, dirtyFields), {
        onSuccess() {
          settle(values);
          showToast(t('profile.saved'));
        },
      }),
    // A wrong field is brought into view by taking the focus, which the picker cannot.
    (errors) => errors.position?.message && showToast(errors.position.message, 'alert-circle-outline'),
  );

  async function discard() {
    if (await confirmDiscardTyped()) settle(stored);
  }

  return { control, position, hasChanges: Object.values(dirtyFields).some(Boolean), save, discard };
}
