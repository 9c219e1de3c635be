import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { BakeryContext } from '@/hooks/bakery';
import { createFormat } from '@/hooks/format';
import { FormatContext, useSettings } from '@/hooks/settings';
import { useStartUp } from '@/hooks/startUp';
import '@/i18n';
import { colors, fonts } from '@/theme';
import { DialogHost } from '../ui/Dialog';
import { iconFont } from '../ui/Icon';
import { KeyboardProvider } from '../ui/keyboard';
import { ToastHost } from '../ui/Toast';
import { Failure } from './Trouble';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [fonts.title]: require('@expo-google-fonts/overlock/Overlock_900Black.ttf'),
  [fonts.text]: require('@expo-google-fonts/shanti/Shanti_400Regular.ttf'),
  ...iconFont,
};

// Editors slide up as modals do but stay in the stack: iOS draws a true modal above the toasts
// and dialogs, which live here.
const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_bottom',
  gestureEnabled: false,
  // Otherwise the web takes a covered screen out of the layout, and must lay it out afresh.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  contentStyle: { backgroundColor: colors.paper },
} as const;

function Screens() {
  const { currency } = useSettings();
  const format = useMemo(() => createFormat(currency), [currency]);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <FormatContext value={format}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Stack screenOptions={SCREEN_OPTIONS} />
        <DialogHost />
        <ToastHost />
      </KeyboardProvider>
    </FormatContext>
  );
}

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { bakery, error, isNewer, retry } = useStartUp();

  if (!fontsLoaded && !fontError) return null;
  if (error) return <Failure kind={isNewer ? 'newer' : 'open'} error={error} retry={retry} />;
  if (!bakery) return null;
  return (
    <QueryClientProvider client={bakery.client}>
      <BakeryContext value={bakery}>
        <Screens />
      </BakeryContext>
    </QueryClientProvider>
  );
}
