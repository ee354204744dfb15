import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Wordmark } from '../../components/ui/Wordmark';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useConnectAccount } from '../../hooks/useConnectAccount';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { spacing } from '../../theme/tokens';
import { GamePane } from './GamePane';
import { MovesPane } from './MovesPane';
import { PageIndicator } from './PageIndicator';
import { PrivacyPane } from './PrivacyPane';

const PANES = [PrivacyPane, MovesPane, GamePane];

export const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const { startSignIn, isConnecting, errorMessage } = useConnectAccount();
  const pagerRef = useRef<ScrollView>(null);
  const [paneIndex, setPaneIndex] = useState(0);
  const isLastPane = paneIndex === PANES.length - 1;

  const showPane = (index: number): void => {
    setPaneIndex(index);
    pagerRef.current?.scrollTo({
      x: index * width,
      animated: !isMotionReduced,
    });
  };
  const handleScroll = (offsetX: number): void => {
    const nearestIndex = Math.round(offsetX / width);
    if (Math.abs(offsetX - nearestIndex * width) < 1) {
      setPaneIndex(nearestIndex);
    }
  };
  useBackHandler(paneIndex > 0, () => showPane(paneIndex - 1));

  return (
    <Screen hasStars hasGrid>
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        <Wordmark size={24} />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {PANES.map((Pane, index) => (
          <View
            key={index}
            aria-hidden={index !== paneIndex}
            style={[styles.pane, { width }]}
          >
            <Pane />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        {isLastPane && errorMessage !== null ? (
          <Banner icon="alert" title={errorMessage} />
        ) : (
          <PageIndicator pageIndex={paneIndex} pageCount={PANES.length} />
        )}
        {isLastPane ? (
          <Button
            icon="gmail"
            label={t(
              isConnecting ? 'onboarding.connecting' : 'onboarding.connect',
            )}
            isBusy={isConnecting}
            onPress={startSignIn}
          />
        ) : (
          <Button
            label={t('onboarding.next')}
            onPress={() => showPane(paneIndex + 1)}
          />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: spacing.lg },
  compactHeader: { paddingVertical: spacing.sm },
  pane: { height: '100%' },
  footer: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactFooter: { gap: spacing.md },
});
