import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/actionStyles';
import { applyOpacity } from '../../theme/colorUtils';
import { colors, radii } from '../../theme/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
}

export const IconTile = ({
  icon,
  color = colors.primary,
}: IconTileProps): ReactElement => (
  <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.14) }]}>
    <Icon name={icon} color={color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
