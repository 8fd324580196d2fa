import '@/lib/i18n/setup';
import '@/lib/theme/global.css';
import { NavigationContainer, DefaultTheme, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { NotificationWatcher } from '@/features/notifications/components/NotificationWatcher';
import { PushGatewayContext, type PushGateway } from '@/features/notifications/services/pushGateway';
import { useDirection } from '@/lib/i18n/language';
import type { Routes } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import { colors } from '@/lib/theme/tokens';
import { AccountScope } from './AccountScope';
import { RootNavigator } from './RootNavigator';
import { Shell } from './Shell';
import { hideSplash } from './useStartup';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.white, border: colors.track },
};

export function App({ pushGateway }: { pushGateway: PushGateway }) {
  return (
    <PushGatewayContext value={pushGateway}>
      <Shell>
        <AccountScope>
          <Navigation />
        </AccountScope>
      </Shell>
    </PushGatewayContext>
  );
}

function Navigation() {
  const direction = useDirection();
  const navigation = useNavigationContainerRef<Routes>();
  const signedIn = useSettings(({ account }) => account !== null);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReady(true);
        hideSplash();
      }}
    >
      <RootNavigator />
      {ready && signedIn && <NotificationWatcher navigation={navigation} />}
    </NavigationContainer>
  );
}
