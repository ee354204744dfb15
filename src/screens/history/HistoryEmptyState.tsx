import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHistoryFilter } from '../../store/selectors/historySelectors';
import {
  EMPTY_HISTORY_FILTER,
  historyFilterChanged,
} from '../../store/slices/historySlice';

export const HistoryEmptyState = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFiltered = !shallowEqual(
    useAppSelector(selectHistoryFilter),
    EMPTY_HISTORY_FILTER,
  );
  const key = isFiltered ? 'history.noMatch' : 'history.empty';
  const onPress = isFiltered
    ? () => dispatch(historyFilterChanged(EMPTY_HISTORY_FILTER))
    : () => navigation.navigate('Tabs', { screen: 'Swipe' });
  return (
    <EmptyState
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress }}
    />
  );
};
