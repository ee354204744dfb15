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
import { useBackHandler } from '../hooks/useBackHandler';
import { OpenDrawerContext } from '../hooks/useOpenDrawer';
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
  useBackHandler(isOpen, closeDrawer);

  return (
    <Drawer
      open={isOpen}
      onOpen={openDrawer}
      onClose={closeDrawer}
      drawerType="front"
      swipeEnabled={isEdgeSwipeEnabled}
      swipeEdgeWidth={EDGE_SWIPE_WIDTH}
      drawerStyle={[styles.drawer, { width }]}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('swipe.closeMenu')}
      renderDrawerContent={() => (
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
      )}
    >
      <OpenDrawerContext value={openDrawer}>{children}</OpenDrawerContext>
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
