import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ResumeDraftPrompt } from '@/features/assessment/components/ResumeDraftPrompt';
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
  const column = `w-full max-w-column self-center ${isRoomy ? 'px-8' : 'px-5'}`;
  const isSigningIn = useSettings(({ signingIn }) => signingIn !== null);
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';

  useEffect(() => {
    if (server && useSettings.getState().signingIn) navigation.navigate('SignIn');
  }, [navigation]);

  return (
    <View
      className="flex-1 overflow-hidden bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && !isSigningIn && <ResumeDraftPrompt />}
      <View className="absolute -end-28 -top-28 h-80 w-80 rounded-full bg-white/5" />
      <ScrollView contentContainerClassName={`${column} grow gap-4 pt-3`}>
        <View className="flex-row items-center gap-3">
          <View accessible className="flex-1 flex-row items-center gap-2.5">
            <Text variant="title" color="white">
              {t('appName', { lng: 'ar' })}
            </Text>
            {otherLanguage === 'ar' && (
              <Text variant="label" color="onBrand">
                {t('appName')}
              </Text>
            )}
          </View>
          <Button
            compact
            plain
            icon="globe-outline"
            className="-me-4"
            label={t('languageName', { lng: otherLanguage })}
            onPress={() => changeSettings({ language: otherLanguage })}
          />
        </View>
        <Text
          role="heading"
          variant={isRoomy ? 'display' : 'hero'}
          color="white"
          className={isRoomy ? 'grow pt-14' : 'grow pt-4'}
        >
          {t('headline')}
        </Text>
        <View className={isRoomy ? 'gap-6 pb-6' : 'gap-4 pb-2'}>
          {BENEFITS.map((benefit) => (
            <View key={benefit} accessible className="flex-row gap-3">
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
      <View className={`${column} gap-3 py-4`}>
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
