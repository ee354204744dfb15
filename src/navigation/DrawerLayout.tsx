import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayer } from '../components/ui/ModalLayer';
import { useBackHandler } from '../hooks/useBackHandler';
import { OpenDrawerContext } from '../hooks/useOpenDrawer';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { DrawerContent } from '../screens/drawer/DrawerContent';
import { BORDER_WIDTH, colors, MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

const MAX_DRAWER_WIDTH = 320;

/** Equals the margin beside the card, so the two drag areas do not overlap. */
const EDGE_SWIPE_WIDTH = spacing.lg;

interface DrawerLayoutProps {
  isEdgeSwipeEnabled: boolean;
  children: ReactNode;
}

export const DrawerLayout = ({
  isEdgeSwipeEnabled,
  children,
}: DrawerLayoutProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = Math.min(
    MAX_DRAWER_WIDTH,
    useWindowDimensions().width - MIN_TOUCH_SIZE,
  );
  const [isOpen, setIsOpen] = useState(false);
  const openDrawer = useCallback(() => setIsOpen(true), []);
  const closeDrawer = useCallback(() => setIsOpen(false), []);
  // `Drawer` ignores Reduce Motion, so a modal layer then takes its place.
  const canSlide = !useReducedMotion();
  useBackHandler(isOpen, closeDrawer);

  const content = (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeDrawer}
      style={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <DrawerContent onClose={closeDrawer} />
    </View>
  );

  return (
    <Drawer
      open={isOpen && canSlide}
      onOpen={openDrawer}
      onClose={() => canSlide && closeDrawer()}
      drawerType="front"
      swipeEnabled={isEdgeSwipeEnabled && canSlide}
      swipeEdgeWidth={EDGE_SWIPE_WIDTH}
      drawerStyle={[styles.drawer, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('swipe.closeMenu')}
      renderDrawerContent={() => canSlide && content}
    >
      <OpenDrawerContext value={openDrawer}>{children}</OpenDrawerContext>
      {isOpen && !canSlide && (
        <ModalLayer onClose={closeDrawer}>
          <View style={[styles.drawer, styles.content, { width }]}>
            {content}
          </View>
        </ModalLayer>
      )}
    </Drawer>
  );
};

const styles = StyleSheet.create({
  drawer: {
    borderRightWidth: BORDER_WIDTH,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  overlay: { backgroundColor: colors.scrim },
  content: { flex: 1 },
});
