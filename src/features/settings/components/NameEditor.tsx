import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useLocalWrite } from '@/components/useLocalWrite';
import { NameField } from '@/features/auth/components/NameField';
import { nameForm } from '@/features/auth/services/signInForms';
import { updateProfile } from '@/sync/writes';

export function NameEditor({ name, onDone }: { name: string; onDone: () => void }) {
  const { t } = useTranslation();
  const update = useLocalWrite(updateProfile);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameForm),
    defaultValues: { displayName: name },
  });
  const save = handleSubmit((values) => update.mutate(values, { onSuccess: onDone }));
  return (
    <Card className="gap-3">
      <NameField control={control} name="displayName" autoFocus onSubmitEditing={() => save()} />
      <View className="flex-row gap-3">
        <Button compact tone="neutral" className="flex-1" label={t('cancel')} onPress={onDone} />
        <Button compact className="flex-1" label={t('save')} onPress={save} />
      </View>
    </Card>
  );
}
