import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { DependenciesContext } from './src/hooks/useDependencies';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from './src/hooks/useReducedMotion';
import { useRuntimeLoader } from './src/hooks/useRuntimeLoader';
import { createI18n } from './src/i18n/createI18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { RuntimeLoader } from './src/runtime/createRuntimeLoader';
import { StartupScreen } from './src/screens/startup/StartupScreen';
import type { AppDependencies } from './src/services/AppDependencies';
import { colors } from './src/theme/tokens';

interface RuntimeGateProps {
  loadRuntime: RuntimeLoader;
}

const RuntimeGate = ({ loadRuntime }: RuntimeGateProps): ReactElement => {
  const { runtime, status, retryLoad } = useRuntimeLoader(loadRuntime);
  if (runtime === null) {
    return <StartupScreen status={status} onRetry={retryLoad} />;
  }
  return (
    <StoreProvider store={runtime.store}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </StoreProvider>
  );
};

interface AppProps extends RuntimeGateProps {
  dependencies: AppDependencies;
}

export const App = ({ dependencies, loadRuntime }: AppProps): ReactElement => {
  const [i18n] = useState(createI18n);
  const isMotionReduced = useSystemReducedMotion();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <ReducedMotionContext value={isMotionReduced}>
            <I18nextProvider i18n={i18n}>
              <RuntimeGate loadRuntime={loadRuntime} />
            </I18nextProvider>
          </ReducedMotionContext>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
