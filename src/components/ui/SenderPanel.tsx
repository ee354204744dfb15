import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSingleColumn } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Panel } from './Panel';
import { SenderTile } from './SenderTile';

interface SenderPanelProps {
  address: string;
  name: string;
  borderColor?: string;
  /** Rendered beside the text, or below it with large text. */
  buttons: ReactNode;
  /** The lines below `name`. */
  children: ReactNode;
}

/** A list row about one sender. */
export const SenderPanel = ({
  address,
  name,
  borderColor,
  buttons,
  children,
}: SenderPanelProps): ReactElement => {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Panel
      borderColor={borderColor}
      style={[styles.row, isSingleColumn && styles.topAligned]}
    >
      <SenderTile address={address} />
      <View style={styles.body}>
        <View accessible>
          <BodyText isBold align="left" numberOfLines={1}>
            {name}
          </BodyText>
          {children}
        </View>
        {isSingleColumn && <View style={styles.buttonRow}>{buttons}</View>}
      </View>
      {!isSingleColumn && <View>{buttons}</View>}
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.xs },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
});
