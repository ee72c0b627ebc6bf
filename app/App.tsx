import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ProximityAlerts } from '../components/proximity/ProximityAlerts';
import { Button } from '../components/ui/Button';
import { CrashGuard } from '../components/ui/CrashGuard';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard';
import { EmptyState } from '../components/ui/EmptyState';
import { OverlayHost } from '../components/ui/OverlayHost';
import { Page } from '../components/ui/Page';
import { FONT_FILES } from '../components/ui/theme/fonts';
import { colours } from '../components/ui/theme/tokens';
import { useToastExpiry } from '../components/ui/Toast';
import { ServicesContext, useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../hooks/useAppStore';
import type { Services } from '../services/createServices';
import type { Views } from '../services/device/views/views';
import { RootStack } from './RootStack';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colours.ground } };

void SplashScreen.preventAutoHideAsync();

function Screens() {
  const { open } = useServices();
  useToastExpiry();
  const storage = useAppStore('account', (account) => account.storage);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // The system's own font is better than no app.
  const isReady = storage !== 'opening' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (storage !== 'open') {
    return (
      <Page>
        <EmptyState
          picture="file-tray-full"
          tone="danger"
          title="Cannot open the saved work"
          text={storage.problem}
        >
          <Button label="Try again" onPress={open} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <ProximityAlerts>
      <CrashGuard name="Root">
        <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
          <OverlayHost>
            <RootStack />
          </OverlayHost>
        </NavigationContainer>
      </CrashGuard>
    </ProximityAlerts>
  );
}

/** The app is a function of its services, which an entry point builds and hands in. */
export function App({ services, views }: { services: Services; views: Views }) {
  const handedIn = useMemo(() => ({ ...services, views }), [services, views]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.ground }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {/* Edge to edge, Android no longer resizes the window for the keyboard either. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ServicesContext value={handedIn}>
            <DoubleTapGuard>
              <Screens />
            </DoubleTapGuard>
          </ServicesContext>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
