import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useSettings } from '@/lib/settings';
import { fonts } from '@/lib/theme/tokens';

void SplashScreen.preventAutoHideAsync();

/** For the first screen to call, so that no blank one shows while the database opens. */
export const hideSplash = () => SplashScreen.hide();

/** True once the settings and the interface's fonts are in. */
export function useStartup(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      useSettings.persist.rehydrate(),
      loadAsync({
        [fonts.regular]: ReadexPro_400Regular,
        [fonts.medium]: ReadexPro_500Medium,
        ...Ionicons.font,
      }),
    ]).then(() => setReady(true));
  }, []);
  return ready;
}
