import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';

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
      <Section title={name}>
        <Button icon="person-add-outline" tone="brand" label={t('inviteParent')} onPress={choose(onInvite)} />
        <Button icon="create-outline" tone="brand" label={t('editProfile')} onPress={choose(onEdit)} />
        <Button icon="trash-outline" tone="danger" label={t('remove.action')} onPress={choose(onDelete)} />
      </Section>
    </Sheet>
  );
}
