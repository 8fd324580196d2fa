import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorTypeDisc } from '@/components/ErrorTypeDisc';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { countByType, ERROR_TYPES, type Mark } from '@/domain/marks';
import { markColors } from '@/lib/theme/tokens';

export function ErrorTiles({ marks }: { marks: readonly Mark[] }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const counts = countByType(marks);
  return (
    <View className="flex-row flex-wrap gap-3">
      {ERROR_TYPES.map((type) => (
        <View
          key={type}
          accessible
          style={isNarrow && { backgroundColor: markColors[type].wash, borderColor: markColors[type].wash }}
          className="grow basis-2/5 flex-row items-center gap-2.5 rounded-card border border-hairline p-3"
        >
          {!isNarrow && <ErrorTypeDisc type={type} />}
          <View className={`flex-1 ${isNarrow ? 'items-center' : 'items-start'}`}>
            <Text variant="small" color="slate">
              {t(`errorType.${type}`)}
            </Text>
            <Text variant="title" testID={`count-${type}`}>
              {counts[type]}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
