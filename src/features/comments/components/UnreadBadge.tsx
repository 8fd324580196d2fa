import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/Pill';
import { leftToRight } from '@/lib/i18n/language';

const LARGEST_COUNT = 99;

export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation('comments');
  if (count === 0) return null;
  const text =
    count > LARGEST_COUNT
      ? t('manyUnread', { limit: leftToRight(`${LARGEST_COUNT}+`) })
      : t('unread', { count });
  return <Pill testID="unread-badge" tone="alert" text={text} />;
}
