import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { isSecondTap } from '@/components/ui/double-tap';
import { CODE_FONT } from '@/constants/layout';
import { SessionProvider, useSession } from '@/context/session-context';
import { SettingsProvider } from '@/context/settings-context';
import { ThemeProvider } from '@/context/theme-context';
import { AuthScreen } from './auth/auth-screen';
import { CrashGuard } from './crash/crash-guard';
import { Navigator } from './main/navigator';

void preventAutoHideAsync();

function Content({ fontsSettled }: { fontsSettled: boolean }): ReactNode {
  const { status } = useSession();
  const ready = fontsSettled && status !== 'loading';
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return <CrashGuard>{status === 'signedIn' ? <Navigator /> : <AuthScreen />}</CrashGuard>;
}

export function App(session: Omit<ComponentProps<typeof SessionProvider>, 'children'>): ReactNode {
  const [loaded, failure] = useFonts({ [CODE_FONT]: JetBrainsMono_700Bold, ...Ionicons.font });
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={isSecondTap}>
      <SafeAreaProvider>
        <SettingsProvider>
          <ThemeProvider>
            <SessionProvider {...session}>
              <Content fontsSettled={loaded || failure !== null} />
            </SessionProvider>
          </ThemeProvider>
        </SettingsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
