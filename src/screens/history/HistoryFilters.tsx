import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAccountColor } from '../../components/accounts/getAccountColor';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccounts } from '../../store/selectors/accountSelectors';
import { selectHistoryFilter } from '../../store/selectors/historySelectors';
import { historyFilterChanged } from '../../store/slices/historySlice';
import { ACTION_STYLES, SWIPE_TYPES } from '../../theme/actionStyles';
import { spacing } from '../../theme/tokens';
import type { ActionType } from '../../types/action';
import { FilterMenu } from './FilterMenu';

const ACTION_TYPES: ActionType[] = [...SWIPE_TYPES, 'unsubscribe'];

export const HistoryFilters = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const filter = useAppSelector(selectHistoryFilter);
  return (
    <View style={styles.filters}>
      <FilterMenu
        title={t('history.filter.account')}
        value={filter.accountId}
        onChange={accountId => dispatch(historyFilterChanged({ accountId }))}
        options={[
          {
            value: null,
            label: t('history.filter.allAccounts'),
            icon: 'account-multiple',
          },
          ...accounts.map(({ id, email }, index) => ({
            value: id,
            label: email,
            icon: 'account' as const,
            color: getAccountColor(index),
          })),
        ]}
      />
      <FilterMenu
        title={t('history.filter.type')}
        value={filter.type}
        onChange={type => dispatch(historyFilterChanged({ type }))}
        options={[
          { value: null, label: t('history.filter.allTypes'), icon: 'cards' },
          ...ACTION_TYPES.map(type => ({
            value: type,
            label: t(`common.action.${type}`),
            ...ACTION_STYLES[type],
          })),
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
