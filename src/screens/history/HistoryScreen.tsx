import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { HistoryFilters } from './HistoryFilters';
import { HistoryHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';

export const HistoryScreen = (): ReactElement => (
  <Screen>
    <HistoryHeader />
    <HistoryFilters />
    <HistoryList />
  </Screen>
);
