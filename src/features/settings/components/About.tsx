import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

const TOPICS = ['edition', 'publisher', 'tajweed', 'typeface'] as const;

export function About() {
  const { t } = useTranslation('settings');
  return (
    <Section label={t('about.title')}>
      <Card className="gap-4">
        {TOPICS.map((topic) => (
          <View key={topic} accessible className="gap-0.5">
            <Text medium>{t(`about.${topic}.title`)}</Text>
            <Text variant="small" color="muted">
              {t(`about.${topic}.text`)}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="small" color="muted" align="center" className="mt-2">
        {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Section>
  );
}
