import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider, useAppearance, useSession } from './data';
import { StoreUnavailableScreen } from './features/settings/StoreUnavailableScreen';
import { Navigation } from './navigation/Navigation';
import { KeyboardProvider } from './platform/keyboard';
import { recordCrash } from './platform/monitoring';
import { ConfirmHost, loadFonts, ThemeProvider, ToastHost, useColors, useScheme } from './ui';

// Without its fonts the app still works, in the system's.
const fonts = loadFonts().catch(recordCrash);

function Content() {
  const { status } = useSession();
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fonts.then(() => setHasFonts(true)), []);

  if (!hasFonts || status === 'loading') return null;
  if (status === 'otherTab' || status === 'unavailable') return <StoreUnavailableScreen />;
  return <Navigation signedIn={status === 'signedIn'} />;
}

function Shell() {
  return (
    <View
      role={Platform.OS === 'web' ? 'main' : undefined}
      style={{ flex: 1, backgroundColor: useColors().background }}
    >
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <Content />
      <ConfirmHost />
      <ToastHost />
    </View>
  );
}

function ThemedShell() {
  const [appearance] = useAppearance();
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
