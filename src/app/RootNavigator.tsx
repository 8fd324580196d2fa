import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { AssessmentScreen } from '@/features/assessment/screens/AssessmentScreen';
import { ResultScreen } from '@/features/assessment/screens/ResultScreen';
import { SessionSetupScreen } from '@/features/assessment/screens/SessionSetupScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { preloadMushaf } from '@/features/mushaf/services/resources';
import { LinkChildScreen } from '@/features/parents/screens/LinkChildScreen';
import { SessionDetailScreen } from '@/features/sessions/screens/SessionDetailScreen';
import { DeleteAccountScreen } from '@/features/settings/screens/DeleteAccountScreen';
import { AddStudentScreen } from '@/features/students/screens/AddStudentScreen';
import { StudentDetailScreen } from '@/features/students/screens/StudentDetailScreen';
import type { Routes } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<Routes>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes its route types
  interface RootNavigator extends RootStack {}
}

export function RootNavigator() {
  const signedIn = useSettings(({ account }) => account !== null);
  useEffect(preloadMushaf, []);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle: 'dark' }}>
      {signedIn ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          {/* These sheets are routes so that they cover the tab bar. */}
          <Stack.Group screenOptions={{ presentation: 'containedTransparentModal', animation: 'none' }}>
            <Stack.Screen name="AddStudent" component={AddStudentScreen} />
            <Stack.Screen name="LinkChild" component={LinkChildScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ statusBarStyle: 'light' }} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
      <Stack.Screen name="Assessment" component={AssessmentScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Result" component={ResultScreen} />
    </Stack.Navigator>
  );
}
