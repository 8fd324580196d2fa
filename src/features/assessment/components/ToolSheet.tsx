import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** For a control whose changes take effect at once. */
export function ToolSheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet label={title} onClose={onClose}>
      <Section title={title}>{children}</Section>
      <Button label={t('done')} onPress={onClose} />
    </Sheet>
  );
}
