import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CARD_CLASSES } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import type { SurahRecord } from '@/domain/statistics';
import { useFormat } from '@/lib/i18n/format';
import { useSettings } from '@/lib/settings';

interface Props {
  kind: 'weakest' | 'strongest';
  studentId: string;
  records: SurahRecord[];
}

const DISCS = {
  weakest: { name: 'refresh', tone: 'warning' },
  strongest: { name: 'ribbon-outline', tone: 'success' },
} as const;

// Two figures, so that one error in a long surah does not read as none.
const rounded = (rate: number) => Number(rate.toPrecision(2));

export function SurahRanking({ kind, studentId, records }: Props) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const startsReview = useSettings(({ account }) => account?.role === 'teacher') && kind === 'weakest';

  function renderRow({ surah, range, errorsPerAyah }: SurahRecord) {
    const name = format.surah(surah);
    const rate = errorsPerAyah === 0 ? t('noErrors') : t('rate', { rate: rounded(errorsPerAyah) });
    const layout = 'flex-row items-center gap-3';
    const content = (
      <>
        {!isNarrow && <IconDisc {...DISCS[kind]} size={40} />}
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="muted">
            {rate}
          </Text>
        </View>
      </>
    );
    return startsReview ? (
      <Touchable
        key={surah}
        testID={`${kind}-surah`}
        namedByContent
        onPress={() => navigation.navigate('SessionSetup', { studentId, type: 'review', range })}
        className={`${CARD_CLASSES} ${layout}`}
      >
        {content}
        <Pill tone="solid" text={t('sessionType.review')} />
      </Touchable>
    ) : (
      <Card key={surah} accessible testID={`${kind}-surah`} className={layout}>
        {content}
      </Card>
    );
  }

  return (
    <Section label={t('allSessions')} title={t(`${kind}.title`)}>
      {records.length > 0 ? records.map(renderRow) : <Text color="muted">{t(`${kind}.none`)}</Text>}
    </Section>
  );
}
