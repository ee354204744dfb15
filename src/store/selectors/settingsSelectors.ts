import type { Settings } from '../../types/settings';
import type { RootState } from '../rootReducer';

export const selectSettings = (state: RootState): Settings => state.settings;
