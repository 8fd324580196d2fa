import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while the caller is mounted, unless another screen covers the caller's. */
export function useBackKey(onBack: () => void): void {
  const screen = use(NavigationContext);
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (screen && !screen.isFocused()) return false;
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [screen]);
}
