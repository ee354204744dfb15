import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createRuntimeLoader } from './src/runtime/createRuntimeLoader';
import { runBackgroundTask } from './src/runtime/runBackgroundTask';
import type { AppDependencies } from './src/services/AppDependencies';

export const registerApp = (dependencies: AppDependencies): void => {
  const loadRuntime = createRuntimeLoader(dependencies);
  dependencies.backgroundTasks.registerTask(signal =>
    runBackgroundTask(loadRuntime, signal),
  );
  AppRegistry.registerComponent(appName, () => () => (
    <App dependencies={dependencies} loadRuntime={loadRuntime} />
  ));
};
