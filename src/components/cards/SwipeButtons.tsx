import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GreyscaleContext } from '../../hooks/useColorFilter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import {
  ACTION_STYLES,
  SWIPE_DIRECTIONS,
  SWIPE_TYPES,
} from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import type { SwipeType } from '../../types/action';
import { BodyText } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { RaisedPressable } from '../ui/RaisedPressable';

interface SwipeButtonsProps {
  getLabel: (type: SwipeType) => string;
  onPress: (type: SwipeType) => void;
  isDisabled?: boolean;
}

export const SwipeButtons = ({
  getLabel,
  onPress,
  isDisabled = false,
}: SwipeButtonsProps): ReactElement => {
  const isCompact = useIsCompact();
  const maxFontScale = useMaxRowFontScale();
  return (
    <GreyscaleContext value={isDisabled}>
      <View style={styles.row}>
        {SWIPE_TYPES.map(type => {
          const color = isDisabled
            ? colors.disabled
            : ACTION_STYLES[type].color;
          return (
            <RaisedPressable
              key={type}
              accessibilityLabel={getLabel(type)}
              disabled={isDisabled}
              onPress={() => onPress(type)}
              color={color}
              style={styles.button}
              contentStyle={[
                styles.content,
                isCompact && styles.compactContent,
              ]}
            >
              <Icon
                name={SWIPE_DIRECTIONS[type].icon}
                size={isCompact ? 18 : 22}
                color={color}
              />
              <BodyText
                isBold
                size={13}
                color={color}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
                {getLabel(type)}
              </BodyText>
            </RaisedPressable>
          );
        })}
      </View>
    </GreyscaleContext>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  content: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  compactContent: { minHeight: 48 },
});
