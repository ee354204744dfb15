import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { CardLayout } from './cardLayout';

const CORNER_BUTTON_WIDTH = 56;

interface CardFooterProps {
  layout: CardLayout;
  children: ReactNode;
}

/** The last row of a card. It leaves room for the button that overlays it. */
export const CardFooter = ({
  layout,
  children,
}: CardFooterProps): ReactElement => (
  <View
    style={[
      styles.footer,
      { marginRight: CORNER_BUTTON_WIDTH * layout.fontScale },
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  footer: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
});
