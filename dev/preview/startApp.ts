import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../registerApp';
import type { KeyValueStorage } from '../../src/types/services';
import { writeVeteranPlayer } from '../players/writeVeteranPlayer';
import { createPreviewDependencies } from './createPreviewDependencies';

/** `?player=veteran` replaces the preview's stored data with a high-level player. */
const applyPlayerQuery = async (storage: KeyValueStorage): Promise<void> => {
  const { pathname, search } = window.location;
  if (new URLSearchParams(search).get('player') === 'veteran') {
    localStorage.clear();
    await writeVeteranPlayer(storage, Date.now());
    // Without the query, a reload keeps the progress made since.
    window.history.replaceState(null, '', pathname);
  }
};

export const startApp = async (rootTag: HTMLElement): Promise<void> => {
  const dependencies = createPreviewDependencies();
  await applyPlayerQuery(dependencies.storage);
  registerApp(dependencies);
  AppRegistry.runApplication(appName, { rootTag });
};
