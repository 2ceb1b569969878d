import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Feedback } from './src/components/Feedback';
import { Empty, Failed } from './src/components/States';
import { appVersion, backend, sentryDsn } from './src/config/settings';
import { useOpening } from './src/hooks/useOpening';
import { Root } from './src/navigation/Root';
import { startCrashReports } from './src/services/crashReports';
import { clock } from './src/stores/api';
import { watchConnection } from './src/stores/connection';
import { currentOutbox, followSession } from './src/stores/pending';
import { restoreSession } from './src/stores/session';
import { fontFiles } from './src/styles/fontFiles';
import { paperTheme } from './src/styles/paperTheme';
import { layout } from './src/styles/theme';

startCrashReports({ dsn: sentryDsn, release: appVersion });

/** Needs nothing but the phone. */
async function start() {
  await Promise.all([loadAsync(fontFiles), clock.restore(), restoreSession()]);
  const stops = [followSession(), watchConnection(backend.url, () => currentOutbox()?.wake())];
  return () => stops.forEach((stop) => stop());
}

function Started() {
  const { ready, error, retry } = useOpening(start);
  if (error) return <Failed error={error} retry={retry} />;
  return ready && <Root />;
}

export default function App() {
  return (
    <GestureHandlerRootView style={layout.grow}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <CrashBoundary>
            {backend.problem ? (
              <Empty
                icon="lock-closed-outline"
                title="This app cannot start"
                message={backend.problem}
              />
            ) : (
              <Started />
            )}
          </CrashBoundary>
          <Feedback />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
