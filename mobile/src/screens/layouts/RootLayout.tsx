import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/ui';
import { useServices, useSession } from '@/hooks/useServices';
import { useStackOptions } from '@/hooks/useStackOptions';
import { CrashScreen } from './CrashScreen';

export function RootLayout() {
  const { restoreSession } = useServices();
  const session = useSession();
  const screenOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts({ BarlowSemiCondensed_700Bold, ...Ionicons.font });
  const isReady = session.status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoreSession(), [restoreSession]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {session.status === 'failed' ? (
          <CrashScreen error={session.error} retry={restoreSession} />
        ) : (
          <Stack screenOptions={screenOptions}>
            <Stack.Protected guard={session.status === 'signed_in'}>
              <Stack.Screen name="(member)" />
            </Stack.Protected>
            <Stack.Protected guard={session.status === 'signed_out'}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        )}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
