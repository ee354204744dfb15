import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useDependencies } from '../../hooks/useDependencies';
import { useTimeout } from '../../hooks/useTimeout';
import { getUrlHost } from '../../mail/url';
import type { RootScreenProps } from '../../navigation/routes';
import { promptClosed } from '../../store/slices/unsubscribeSlice';
import { colors, radii, spacing } from '../../theme/tokens';
import { recordUnsubscribeResult } from '../../usecases/unsubscribe/recordUnsubscribeResult';

const LOAD_TIMEOUT_MS = 30_000;

export const UnsubscribePageScreen = ({
  navigation,
  route,
}: RootScreenProps<'UnsubscribePage'>): ReactElement => {
  const { prompt, url } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { BrowserView } = useDependencies().views;
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);

  const handleLoad = (pageUrl: string): void => {
    if (loadedUrl === null) {
      void dispatch(recordUnsubscribeResult(prompt, 'page_opened'));
    }
    setLoadedUrl(pageUrl);
  };
  const handleFailure = (result: 'failed' | 'unanswered'): void => {
    if (navigation.isFocused()) {
      void dispatch(recordUnsubscribeResult(prompt, result));
      navigation.goBack();
    }
  };
  useTimeout(
    () => handleFailure('unanswered'),
    loadedUrl === null ? LOAD_TIMEOUT_MS : null,
  );
  useEffect(
    () => () => void dispatch(promptClosed(prompt)),
    [dispatch, prompt],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('unsubscribe.page.title')}
        onBack={navigation.goBack}
      />
      <View style={styles.content}>
        <Banner
          icon="incognito"
          color={colors.primary}
          title={getUrlHost(loadedUrl ?? url) ?? prompt.senderName}
          message={t('unsubscribe.page.hint')}
        />
        <View style={styles.page}>
          <BrowserView
            url={url}
            onLoad={handleLoad}
            onError={() => handleFailure('failed')}
          />
          {loadedUrl === null && (
            <View
              accessibilityLabel={t('common.loading')}
              style={[StyleSheet.absoluteFill, styles.skeleton]}
            >
              <Skeleton width="60%" height={28} />
              <Skeleton />
              <Skeleton width="80%" />
              <Skeleton width={160} height={44} />
            </View>
          )}
        </View>
        <Button
          label={t('unsubscribe.page.done')}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  page: { flex: 1, overflow: 'hidden', borderRadius: radii.panel },
  skeleton: {
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
});
