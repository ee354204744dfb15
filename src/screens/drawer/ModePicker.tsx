import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectDeck } from '../../store/selectors/deckSelectors';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme/tokens';
import type { Mode } from '../../types/deck';
import { chooseMode } from '../../usecases/chooseMode';
import { ModeCard } from './ModeCard';

interface ModePickerProps {
  onSelect: () => void;
}

export const ModePicker = ({
  onSelect,
}: ModePickerProps): ReactElement | null => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deck = useAppSelector(selectDeck);
  const { isSoloInclusive } = useAppSelector(selectSettings);
  if (!deck) {
    return null;
  }
  const selectMode = (mode: Mode): void => {
    dispatch(chooseMode(mode));
    onSelect();
  };
  return (
    <View style={styles.picker}>
      <ModeCard
        mode="bulk"
        description={t('drawer.modeDescription.bulk')}
        countLabel={t('drawer.bulkCounts', {
          senders: t('common.senderCount', { count: deck.bulkSenderCount }),
          emails: t('common.emailCount', { count: deck.bulkMessageCount }),
        })}
        isSelected={deck.mode === 'bulk'}
        onSelect={selectMode}
      />
      <ModeCard
        mode="solo"
        description={t(
          `drawer.modeDescription.${isSoloInclusive ? 'soloWithAll' : 'solo'}`,
        )}
        countLabel={t('common.emailCount', { count: deck.soloMessageCount })}
        isSelected={deck.mode === 'solo'}
        onSelect={selectMode}
      />
      <ToggleRow
        icon="email-multiple"
        title={t('drawer.showAllInSolo')}
        isOn={isSoloInclusive}
        onChange={isOn => dispatch(settingsChanged({ isSoloInclusive: isOn }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({ picker: { gap: spacing.sm } });
