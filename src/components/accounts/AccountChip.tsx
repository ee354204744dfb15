import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectAccounts,
  selectActiveAccount,
} from '../../store/selectors/accountSelectors';
import { BORDER_WIDTH, colors, spacing } from '../../theme/tokens';
import { BodyText } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { AccountSwitcher } from './AccountSwitcher';
import { getAccountColor } from './getAccountColor';

const AVATAR_SIZE = 26;

export const AccountChip = (): ReactElement | null => {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const account = useAppSelector(selectActiveAccount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!account) {
    return null;
  }
  const closeSheet = (): void => setIsSheetOpen(false);
  const [initial = ''] = account.displayName;
  const backgroundColor = getAccountColor(accounts.indexOf(account));
  return (
    <>
      <Touchable
        accessibilityLabel={t('accounts.chipLabel')}
        accessibilityHint={account.email}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <View style={[styles.avatar, { backgroundColor }]}>
            <BodyText
              isBold
              size={13}
              color={colors.onAccent}
              allowFontScaling={false}
            >
              {initial.toUpperCase()}
            </BodyText>
          </View>
          <Icon
            name="chevron-down"
            size={18}
            color={colors.textMediumEmphasis}
          />
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('accounts.title')}
      >
        <AccountSwitcher onSwitch={closeSheet} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BORDER_WIDTH,
    padding: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: AVATAR_SIZE,
    backgroundColor: colors.surface,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
  },
});
