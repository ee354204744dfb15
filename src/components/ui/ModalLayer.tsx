import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useBackHandler } from '../../hooks/useBackHandler';
import { colors } from '../../theme/tokens';
import { useModalRegistration } from './ModalHost';

const FADE_DURATION_MS = 150;

interface ModalLayerProps {
  /** False when `children` cover the window themselves. */
  hasScrim?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window. A tap on the scrim, Android's back button or the screen
 * reader's escape gesture calls `onClose`.
 */
export const ModalLayer = ({
  hasScrim = true,
  onClose,
  children,
}: ModalLayerProps): ReactElement => {
  const { t } = useTranslation();
  const { isTopmost } = useModalRegistration();
  useBackHandler(isTopmost, onClose);
  return (
    <Portal>
      <Animated.View
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {hasScrim && (
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('common.close')}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
        )}
        {children}
      </Animated.View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
