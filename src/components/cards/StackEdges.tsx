import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { BORDER_WIDTH, colors, radii, spacing } from '../../theme/tokens';

interface StackEdgesProps {
  cardCount: number;
}

/** The lower edges of the cards beneath the top card. They overflow the deck. */
export const StackEdges = ({ cardCount }: StackEdgesProps): ReactElement[] => {
  const filterColor = useColorFilter();
  const isCompact = useIsCompact();
  const depths = isCompact ? [1] : [2, 1];
  const offset = isCompact ? spacing.xs : spacing.sm;
  return depths
    .filter(depth => depth < cardCount)
    .map(depth => (
      <View
        key={depth}
        style={[
          styles.edge,
          {
            right: depth * spacing.md,
            bottom: -depth * offset,
            left: depth * spacing.md,
            opacity: 1 / depth,
            borderColor: filterColor(colors.border),
            backgroundColor: filterColor(colors.surface),
          },
        ]}
      />
    ));
};

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    height: '50%',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
});
