import './global.css';

import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from './src/context/QueryProvider';
import { ServicesProvider } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import AppShell from './src/navigation/AppShell';
import SplashGate from './src/navigation/SplashGate';
import RecoveryScreen from './src/screens/RecoveryScreen';
import { paperTheme } from './src/styles/theme';
import { colors } from './src/styles/tokens';

export default function App({ services, MapView }) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ServicesProvider services={services} MapView={MapView}>
          <SessionProvider>
            <QueryProvider>
              <PaperProvider theme={paperTheme}>
                <SplashGate>
                  <ErrorBoundary
                    FallbackComponent={RecoveryScreen}
                    onError={(error) => services.device.crashReporter.recordError(error)}
                  >
                    <AppShell />
                  </ErrorBoundary>
                </SplashGate>
              </PaperProvider>
            </QueryProvider>
          </SessionProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
