import '@/lib/i18n/setup';
import '@/lib/theme/global.css';
import { NavigationContainer, DefaultTheme } from '@react-navigation/native';
import { PushGatewayContext, type PushGateway } from '@/features/notifications/services/pushGateway';
import { useDirection } from '@/lib/i18n/language';
import { colors } from '@/lib/theme/tokens';
import { AccountScope } from './AccountScope';
import { RootNavigator } from './RootNavigator';
import { Shell } from './Shell';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.white, border: colors.track },
};

export function App({ pushGateway }: { pushGateway: PushGateway }) {
  const direction = useDirection();
  return (
    <PushGatewayContext value={pushGateway}>
      <Shell>
        <AccountScope>
          <NavigationContainer
            theme={navigationTheme}
            direction={direction}
            documentTitle={{ enabled: false }}
          >
            <RootNavigator />
          </NavigationContainer>
        </AccountScope>
      </Shell>
    </PushGatewayContext>
  );
}
