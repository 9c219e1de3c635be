import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStartUp } from '@/hooks/startUp';
import { usePhoneFormat } from '@/hooks/useFormat';
import { RepositoryContext } from '@/hooks/useRepository';
import '@/i18n';
import { colors, fonts } from '@/theme';
import { iconFont } from '../ui/Icon';
import { AppFrame } from './AppFrame';
import { RootFailure } from './RootFailure';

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
  // iOS would take 500 ms.
  animationDuration: 250,
  gestureEnabled: false,
  // Otherwise the web takes a covered screen out of the layout, and must lay it out afresh.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  contentStyle: { backgroundColor: colors.paper },
} as const;

function Screens({ restart }: { restart: () => unknown }) {
  const format = usePhoneFormat();
  // Screens import `t` from i18next, so another language has to draw them afresh.
  const { language } = useTranslation().i18n;
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <AppFrame format={format} restart={restart}>
      <Stack key={language} screenOptions={SCREEN_OPTIONS} />
    </AppFrame>
  );
}

export function AppRoot() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { started, error, isNewer, restart } = useStartUp();

  if (!fontsLoaded && !fontError) return null;
  if (error) {
    return <RootFailure kind={isNewer ? 'newer' : 'open'} error={error} retry={restart} />;
  }
  if (!started) return null;
  return (
    <QueryClientProvider client={started.client}>
      <RepositoryContext value={started.repository}>
        <Screens restart={restart} />
      </RepositoryContext>
    </QueryClientProvider>
  );
}
