import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ErrorTypeDisc } from '@/components/ErrorTypeDisc';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Mark } from '@/domain/marks';
import { useFormat } from '@/lib/i18n/format';

interface Props {
  mark: Mark;
  index: number;
  total: number;
  onStep: (index: number) => void;
}

/** Says what the selected word's mistake was, and moves from one marked word to the next. */
export function MarkStepper({ mark, index, total, onStep }: Props) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  return (
    <View testID="selected-mark" className="flex-1 gap-3">
      {/* Above the arrows, so that they stay under the thumb from one mark to the next. */}
      {mark.note !== null && (
        <ScrollView
          key={index}
          tabIndex={0}
          className="max-h-24 rounded-inner bg-surface"
          contentContainerClassName="px-3 py-2"
        >
          <Text>{mark.note}</Text>
        </ScrollView>
      )}
      <View className="flex-row items-center gap-2.5">
        <ErrorTypeDisc type={mark.type} />
        <View accessible aria-live="polite" className="flex-1">
          <Text medium>{t(`errorType.${mark.type}`)}</Text>
          <Text variant="small" color="muted">
            {t('marks.place', { position: format.position(mark), number: index + 1, total })}
          </Text>
        </View>
        <IconButton
          icon="chevron-up"
          tone="brand"
          label={t('marks.previous')}
          disabled={index === 0}
          onPress={() => onStep(index - 1)}
        />
        <IconButton
          icon="chevron-down"
          tone="brand"
          label={t('marks.next')}
          disabled={index === total - 1}
          onPress={() => onStep(index + 1)}
        />
      </View>
    </View>
  );
}
