import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { confirmRemoval } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { FailureReason } from '@/lib/database/changes';
import { discardFailed, retryFailed } from '@/sync/unsentWork';

/** Why the server refused a record, and the two ways on. */
export function Refusal({ recordId, reason }: { recordId: string; reason: FailureReason }) {
  const { t } = useTranslation('sync');
  const retry = useLocalWrite(retryFailed);
  const discard = useLocalWrite(discardFailed);

  async function askToDiscard() {
    const question = { title: t('discarding.title'), hint: t('discarding.hint'), action: t('discard') };
    if (await confirmRemoval(question)) discard.mutate(recordId);
  }

  return (
    <Notice tone="danger" text={t(`reason.${reason}`)}>
      <View className="flex-row gap-2">
        <Button
          compact
          tone="white"
          className="grow"
          label={t('retry')}
          onPress={() => retry.mutate(recordId)}
        />
        <Button compact plain tone="danger" className="grow" label={t('discard')} onPress={askToDiscard} />
      </View>
    </Notice>
  );
}
