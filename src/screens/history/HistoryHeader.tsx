import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHistoryFilter } from '../../store/selectors/historySelectors';
import { historyFilterChanged } from '../../store/slices/historySlice';
import {
  BORDER_WIDTH,
  colors,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme/tokens';

/** The title, and the sender search that its button opens. */
export const HistoryHeader = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { senderText } = useAppSelector(selectHistoryFilter);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const setSenderText = (text: string): void => {
    dispatch(historyFilterChanged({ senderText: text }));
  };
  const toggleSearch = (): void => {
    setIsSearchOpen(!isSearchOpen);
    setSenderText('');
  };
  return (
    <>
      <ScreenHeader
        title={t('history.title')}
        trailing={
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            accessibilityLabel={t(
              isSearchOpen ? 'history.closeSearch' : 'history.search',
            )}
            onPress={toggleSearch}
          />
        }
      />
      {isSearchOpen && (
        <View style={styles.search}>
          <TextInput
            autoFocus
            accessibilityLabel={t('history.searchField')}
            placeholder={t('history.searchField')}
            placeholderTextColor={colors.textLowEmphasis}
            selectionColor={colors.primary}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardAppearance="dark"
            returnKeyType="search"
            value={senderText}
            onChangeText={setSenderText}
            style={styles.input}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
