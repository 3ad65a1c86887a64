import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider, useAppearance, useSession } from './data';
import { StoreUnavailableScreen } from './features/settings/StoreUnavailableScreen';
import { Navigation } from './navigation/Navigation';
import { shareAppearance } from './platform/appearance';
import { KeyboardProvider } from './platform/keyboard';
import { recordCrash } from './platform/monitoring';
import {
  ConfirmHost,
  EmptyState,
  ErrorBoundary,
  loadFonts,
  ThemeProvider,
  ToastHost,
  useColors,
  useScheme,
} from './ui';

void SplashScreen.preventAutoHideAsync();

// Without its fonts the app still works, in the system's.
const fonts = loadFonts().catch(recordCrash);

function Content() {
  const { status } = useSession();
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fonts.then(() => setHasFonts(true)), []);

  const ready = hasFonts && status !== 'loading';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (status === 'otherTab' || status === 'unavailable') return <StoreUnavailableScreen />;
  return <Navigation signedIn={status === 'signedIn'} />;
}

function crashed(restart: () => void) {
  return (
    <EmptyState
      icon={CircleAlert}
      title="Something went wrong"
      message="Your History and Saved are safe."
      action={{ label: 'Try again', onPress: restart }}
    />
  );
}

function Shell() {
  const { background } = useColors();
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return (
    <View role={Platform.OS === 'web' ? 'main' : undefined} style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary fallback={crashed}>
        <Content />
      </ErrorBoundary>
      <ConfirmHost />
      <ToastHost />
    </View>
  );
}

function ThemedShell() {
  const [appearance] = useAppearance();
  useEffect(() => shareAppearance(appearance), [appearance]);
  return (
    <ThemeProvider appearance={appearance}>
      <Shell />
    </ThemeProvider>
  );
}

export function App() {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <DataProvider>
          <ThemedShell />
        </DataProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
