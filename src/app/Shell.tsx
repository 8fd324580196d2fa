import { ThemeProvider } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, useIsAsking } from '@/components/Dialog';
import { Direction } from '@/components/Direction';
import { Failure } from '@/components/Failure';
import { ToastHost } from '@/components/Toast';
import { useDirection } from '@/lib/i18n/language';
import { elementsTheme } from '@/lib/theme/elementsTheme';
import { hideSplash, useStartup } from './useStartup';

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
  <Failure kind="crashed" onRetry={resetErrorBoundary} />
);

/** TalkBack ignores aria-modal, so what a dialog covers is hidden from it. */
function UnderDialog({ children }: { children: ReactNode }) {
  const importance = useIsAsking() ? 'no-hide-descendants' : 'auto';
  return (
    <View collapsable={false} importantForAccessibility={importance} className="flex-1">
      {children}
    </View>
  );
}

/** What every screen stands on, whoever is signed in. */
export function Shell({ children }: { children: ReactNode }) {
  const direction = useDirection();
  if (!useStartup()) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={elementsTheme}>
          <StatusBar style="dark" />
          <Direction direction={direction} className="flex-1 bg-white">
            <UnderDialog>
              <ErrorBoundary FallbackComponent={Crashed} onError={hideSplash}>
                {children}
              </ErrorBoundary>
            </UnderDialog>
            <DialogHost />
            <ToastHost />
          </Direction>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
