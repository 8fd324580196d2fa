import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  kind: 'readFailed' | 'storeFailed' | 'crashed';
  onRetry: () => void;
}

export function Failure({ kind, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={t(`${kind}.title`)} hint={t(`${kind}.hint`)}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
