import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useDraftWording } from '../hooks/useDraftWording';
import type { Draft, StoredDraft } from '../services/drafts';

export function DraftCard({ draft, onResume }: { draft: StoredDraft; onResume: (draft: Draft) => void }) {
  const { t } = useTranslation('assessment');
  const wording = useDraftWording();
  const readable = draft !== 'unreadable';
  return (
    <View testID="draft-card" className="gap-3 rounded-card bg-warningTint p-4">
      <View className="flex-row items-center gap-3">
        <IconDisc name="bookmark-outline" tone="white" />
        <View className="flex-1">
          <Text variant="strong">{t('draft.title')}</Text>
          <Text variant="small" color="slate">
            {readable ? wording.summary(draft) : t('draft.unreadable')}
          </Text>
        </View>
      </View>
      {readable && <Button compact tone="white" label={t('draft.resume')} onPress={() => onResume(draft)} />}
    </View>
  );
}
