import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountChip } from '../../components/accounts/AccountChip';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { HEADER_HEIGHT } from '../../components/ui/ScreenHeader';
import { Touchable } from '../../components/ui/Touchable';
import { Wordmark } from '../../components/ui/Wordmark';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenDrawer } from '../../hooks/useOpenDrawer';
import { selectInboxQuery } from '../../store/selectors/deckSelectors';
import { inboxQuerySelected } from '../../store/slices/inboxSlice';
import { colors, spacing } from '../../theme/tokens';

export const AppBar = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openDrawer = useOpenDrawer();
  const query = useAppSelector(selectInboxQuery);
  const filter = t(`common.inboxQuery.${query}`);
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <IconButton
          icon="menu"
          accessibilityLabel={t('swipe.openMenu')}
          onPress={openDrawer}
        />
      </View>
      {query === 'everything' ? (
        <Wordmark />
      ) : (
        <Touchable
          accessibilityLabel={t('swipe.clearFilter', { filter })}
          onPress={() => dispatch(inboxQuerySelected('everything'))}
          style={styles.filter}
        >
          <Wordmark size={12} />
          <Chip
            icon="filter-variant"
            label={filter}
            trailingIcon="close"
            color={colors.points}
          />
        </Touchable>
      )}
      <View style={styles.trailing}>
        <AccountChip />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  leading: { flex: 1, alignItems: 'flex-start', left: -spacing.sm },
  filter: { alignItems: 'center', gap: 2 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
