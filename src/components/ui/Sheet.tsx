import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import {
  BORDER_WIDTH,
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme/tokens';
import { ModalLayer } from './ModalLayer';
import { PixelText } from './PixelText';

const SheetHandle = (): ReactElement => (
  <View style={styles.handle}>
    <View style={styles.handleIndicator} />
  </View>
);

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export const Sheet = ({
  isOpen,
  onClose,
  title,
  children,
}: SheetProps): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(isOpen ? title ?? null : null);
  if (!isOpen) {
    return null;
  }
  return (
    <ModalLayer onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={height - insets.top - MIN_TOUCH_SIZE}
        overrideReduceMotion={
          isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never
        }
        backgroundComponent={null}
        handleComponent={SheetHandle}
        enableOverDrag={false}
        onClose={onClose}
      >
        <BottomSheetScrollView style={styles.scrollView}>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {title !== undefined && (
              <PixelText
                accessibilityRole="header"
                color={colors.primary}
                style={styles.title}
              >
                {title}
              </PixelText>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  handleIndicator: { width: 40, height: 4, backgroundColor: colors.border },
  scrollView: { backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.xs, marginBottom: spacing.md },
});
