import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { Touchable } from '../../components/ui/Touchable';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsSingleColumn } from '../../hooks/useIsNarrow';
import { selectInboxQuery } from '../../store/selectors/deckSelectors';
import { inboxQuerySelected } from '../../store/slices/inboxSlice';
import type { IconName } from '../../theme/actionStyles';
import { colors, radii, spacing } from '../../theme/tokens';
import { INBOX_QUERIES, type InboxQuery } from '../../types/deck';

const QUERY_ICONS: Record<InboxQuery, IconName> = {
  everything: 'inbox-full',
  promotions: 'tag',
  social: 'forum',
  unread: 'email',
  olderThanYear: 'calendar-clock',
  largerThan5Mb: 'weight',
};

interface InboxQueryPickerProps {
  onSelect: () => void;
}

export const InboxQueryPicker = ({
  onSelect,
}: InboxQueryPickerProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSingleColumn = useIsSingleColumn();
  const activeQuery = useAppSelector(selectInboxQuery);

  const renderOption = (query: InboxQuery): ReactElement => {
    const isActive = query === activeQuery;
    const label = t(`common.inboxQuery.${query}`);
    return (
      <Touchable
        key={query}
        accessibilityRole="radio"
        aria-checked={isActive}
        accessibilityLabel={label}
        style={[styles.target, isSingleColumn && styles.fullWidthTarget]}
        onPress={() => {
          dispatch(inboxQuerySelected(query));
          onSelect();
        }}
      >
        <Panel
          isElevated={isActive}
          borderColor={isActive ? colors.points : colors.border}
          style={styles.option}
        >
          <Icon
            name={QUERY_ICONS[query]}
            size={16}
            color={isActive ? colors.points : colors.primary}
          />
          <BodyText
            isBold
            size={12}
            color={isActive ? colors.points : colors.text}
            style={styles.label}
          >
            {label}
          </BodyText>
        </Panel>
      </Touchable>
    );
  };

  return (
    <View accessibilityRole="radiogroup" style={styles.options}>
      {INBOX_QUERIES.map(renderOption)}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  target: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.xs },
  fullWidthTarget: { flexBasis: '100%' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 0,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
  },
  label: { flex: 1 },
});
