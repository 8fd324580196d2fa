import { ThemeProvider } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/Dialog';
import { Direction } from '@/components/Direction';
import { Failure } from '@/components/Failure';
import { ToastHost } from '@/components/Toast';
import { useDirection } from '@/lib/i18n/language';
import { elementsTheme } from '@/lib/theme/elementsTheme';
import { useStartup } from './useStartup';

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
  <Failure kind="crashed" onRetry={resetErrorBoundary} />
);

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
            <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
            <DialogHost />
            <ToastHost />
          </Direction>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
