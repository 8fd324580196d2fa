import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/HeroCard';
import { useFormat } from '@/lib/i18n/format';
import { wasHeardOn, type RosterEntry } from '../services/roster';

interface Props {
  roster: RosterEntry[];
  today: number;
}

export const RosterHero = memo(function RosterHero({ roster, today }: Props) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const heard = roster.filter((student) => wasHeardOn(student, today)).length;
  const unread = roster.reduce((sum, student) => sum + student.unread, 0);
  return (
    <HeroCard
      label={format.weekdayAndDate(today)}
      title={t('title')}
      facts={[
        {
          label: t('heardToday'),
          value: t('heardOf', { heard, total: roster.length }),
          testID: 'heard-today',
        },
        { label: t('unreadReplies'), value: String(unread), testID: 'unread-replies' },
      ]}
    />
  );
});
