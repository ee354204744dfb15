import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { Touchable } from '../../components/ui/Touchable';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectInboxQuery } from '../../store/selectors/deckSelectors';
import { inboxQuerySelected } from '../../store/slices/inboxSlice';
import { colors, spacing } from '../../theme/tokens';
import { INBOX_QUERIES } from '../../types/deck';

interface InboxQueryPickerProps {
  onSelect: () => void;
}

export const InboxQueryPicker = ({
  onSelect,
}: InboxQueryPickerProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeQuery = useAppSelector(selectInboxQuery);
  return (
    <View accessibilityRole="radiogroup" style={styles.options}>
      {INBOX_QUERIES.map(query => (
        <Touchable
          key={query}
          accessibilityRole="radio"
          aria-checked={query === activeQuery}
          accessibilityLabel={t(`common.inboxQuery.${query}`)}
          style={styles.option}
          onPress={() => {
            dispatch(inboxQuerySelected(query));
            onSelect();
          }}
        >
          <Chip
            label={t(`common.inboxQuery.${query}`)}
            color={query === activeQuery ? colors.points : undefined}
            isFilled={query === activeQuery}
          />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  option: { justifyContent: 'center' },
});
