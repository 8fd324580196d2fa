import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useLocalQuery } from '@/lib/localData';
import { listFailedWork } from '@/sync/unsentWork';
import { FailedCard } from './FailedCard';

const MORE_AT_A_TIME = 10;

/** All that the server refused. Work whose student has gone is shown nowhere else. */
export function FailedWork() {
  const { t } = useTranslation('sync');
  const { data: failed = [] } = useLocalQuery(['failedWork'], listFailedWork);
  const [shown, setShown] = useState(1);
  if (failed.length === 0) return null;
  return (
    <Section label={t('failedChanges', { count: failed.length })}>
      {failed.slice(0, shown).map((work) => (
        <FailedCard key={work.recordId} work={work} />
      ))}
      {failed.length > shown && (
        <Button
          compact
          tone="neutral"
          label={t('showMore')}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
