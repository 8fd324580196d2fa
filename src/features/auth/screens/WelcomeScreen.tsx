import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLanguage } from '@/lib/i18n/language';
import type { ScreenProps } from '@/lib/routes';
import { changeSettings, useSettings } from '@/lib/settings';
import { server } from '@/lib/supabase/server';

const BENEFITS = ['assess', 'parents'] as const;
const ROOMY_HEIGHT = 720;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';

  useEffect(() => {
    if (server && useSettings.getState().signingIn) navigation.navigate('SignIn');
  }, [navigation]);

  return (
    <View
      className="flex-1 overflow-hidden bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="absolute -end-28 -top-28 h-80 w-80 rounded-full bg-white/5" />
      <ScrollView contentContainerClassName="w-full max-w-column grow gap-4 self-center px-8 pt-3">
        <Button
          compact
          plain
          icon="globe-outline"
          className="-me-4 self-end"
          label={t('languageName', { lng: otherLanguage })}
          onPress={() => changeSettings({ language: otherLanguage })}
        />
        <View className={`grow gap-2 ${isRoomy ? 'pt-6' : ''}`}>
          <Text variant={otherLanguage === 'ar' ? 'label' : 'title'} color="onBrand">
            {t('appName')}
          </Text>
          <Text role="heading" variant={isRoomy ? 'display' : 'hero'} color="white">
            {t('headline')}
          </Text>
        </View>
        <View className={isRoomy ? 'gap-6 pb-6' : 'gap-3'}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} accessible className="flex-row gap-4">
              <View className="w-1 rounded-full bg-white/30" />
              <View className="flex-1">
                <Text variant={isRoomy ? 'heading' : 'body'} medium color="white">
                  {t(`benefit.${benefit}.title`)}
                </Text>
                <Text variant="small" color="onBrand">
                  {t(`benefit.${benefit}.hint`)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="w-full max-w-column gap-2 self-center px-8 py-4">
        {server ? (
          <Button tone="white" label={t('continueWithEmail')} onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Notice icon="cloud-offline-outline" text={t('noServer')} />
        )}
        <Button
          tone={server ? 'solid' : 'white'}
          label={t('tryAssessment')}
          onPress={() => navigation.navigate('SessionSetup', {})}
        />
      </View>
    </View>
  );
}
