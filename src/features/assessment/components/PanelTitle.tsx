import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';

export function PanelTitle({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Section
      title={title}
      action={<IconButton icon="close" tone="neutral" label={t('close')} onPress={onClose} />}
    />
  );
}
