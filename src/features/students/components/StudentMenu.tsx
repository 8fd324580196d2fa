import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { PanelTitle } from '@/features/assessment/components/PanelTitle';

interface Props {
  name: string;
  onInvite: () => void;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function StudentMenu({ name, onInvite, onEdit, onDelete, onClose }: Props) {
  const { t } = useTranslation('students');
  const choose = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet label={t('more')} onClose={onClose}>
      <PanelTitle title={name} onClose={onClose} />
      <Button icon="person-add-outline" tone="brand" label={t('inviteParent')} onPress={choose(onInvite)} />
      <Button icon="create-outline" tone="brand" label={t('editProfile')} onPress={choose(onEdit)} />
      <Button icon="trash-outline" tone="danger" label={t('remove.action')} onPress={choose(onDelete)} />
    </Sheet>
  );
}
