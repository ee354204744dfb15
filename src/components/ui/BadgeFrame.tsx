import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import sprites from '../../assets/sprites.json';
import type { IconName } from '../../theme/actionStyles';
import { applyOpacity, mixColors } from '../../theme/colorUtils';
import { colors } from '../../theme/tokens';
import { Icon } from './Icon';
import { Sprite } from './Sprite';

const MEDAL_SIZE_IN_PIXELS = 16;
const ICON_SIZE_IN_PIXELS = 7;
const LOCKED_ICON_COLOR = mixColors(colors.border, colors.textLowEmphasis, 0.5);

interface BadgeFrameProps {
  icon: IconName;
  color: string;
  /** The frame is 16 by 18 pixels. */
  scale?: number;
  isLocked?: boolean;
}

export const BadgeFrame = ({
  icon,
  color,
  scale = 4,
  isLocked = false,
}: BadgeFrameProps): ReactElement => {
  const frameColor = isLocked ? colors.border : color;
  const palette = {
    X: frameColor,
    H: applyOpacity(frameColor, 0.47),
    F: applyOpacity(frameColor, 0.15),
    R: applyOpacity(frameColor, 0.67),
  };
  const medalSize = MEDAL_SIZE_IN_PIXELS * scale;
  return (
    <View>
      <Sprite rows={sprites.badgeFrame} palette={palette} scale={scale} />
      <View style={[styles.medal, { width: medalSize, height: medalSize }]}>
        <Icon
          name={icon}
          size={ICON_SIZE_IN_PIXELS * scale}
          color={isLocked ? LOCKED_ICON_COLOR : color}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  medal: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
