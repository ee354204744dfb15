import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { colors, radii } from '../../theme/tokens';
import { SenderSprite } from './SenderSprite';

const TILE_SIZE_IN_PIXELS = 15;

interface SenderTileProps {
  /** The sender's address, or its name when it has no address. */
  address: string;
  scale?: number;
}

export const SenderTile = ({
  address,
  scale = 3,
}: SenderTileProps): ReactElement => {
  const size = TILE_SIZE_IN_PIXELS * scale;
  const backgroundColor = useColorFilter()(colors.background);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <SenderSprite address={address} scale={scale} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
