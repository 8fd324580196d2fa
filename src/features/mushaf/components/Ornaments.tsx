import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface RowBox {
  top: number;
  height: number;
}

/** Two squares make the eight-pointed star. */
const Star = () => (
  <View className="h-3.5 w-3.5 items-center justify-center border border-brand/60">
    <View
      className="absolute h-3.5 w-3.5 border border-brand/60"
      style={{ transform: [{ rotate: '45deg' }] }}
    />
    <View className="h-1 w-1 rounded-full bg-brand" />
  </View>
);

/** The frame around a surah's name, which is painted with the text. */
export function HeadingFrame(box: RowBox) {
  return (
    <View className="absolute w-full px-gutter pb-0.5 pt-2" style={box}>
      <View className="flex-1 rounded-inner border border-brand bg-tint p-0.5">
        <View className="flex-1 flex-row items-center justify-between rounded-[9px] border border-brand/30 px-4">
          <Star />
          <Star />
        </View>
      </View>
    </View>
  );
}

export function PageEnd({ page, ...box }: RowBox & { page: number }) {
  const { t } = useTranslation('mushaf');
  return (
    <View className="absolute w-full flex-row items-center gap-3 px-gutter" style={box}>
      <View className="h-px flex-1 bg-hairline" />
      <Text variant="small" color="muted">
        {t('page', { page })}
      </Text>
      <View className="h-px flex-1 bg-hairline" />
    </View>
  );
}
