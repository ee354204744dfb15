import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVELS } from '../../game/levels';
import { spacing } from '../../theme/tokens';
import { Mascot } from '../ui/Mascot';
import { Panel } from '../ui/Panel';

interface LevelTrackProps {
  levelNumber: number;
}

/** The mascot of every level; those above `levelNumber` are dimmed. */
export const LevelTrack = ({ levelNumber }: LevelTrackProps): ReactElement => (
  <Panel aria-hidden style={styles.track}>
    {LEVELS.map(({ number }) => (
      <View key={number} style={number > levelNumber && styles.locked}>
        <Mascot level={number} scale={2} />
      </View>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
    paddingVertical: spacing.lg,
  },
  locked: { opacity: 0.3 },
});
