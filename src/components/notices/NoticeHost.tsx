import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectCurrentNotice,
  selectHasWriteFailure,
} from '../../store/selectors/statusSelectors';
import { colors, spacing } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { HEADER_HEIGHT } from '../ui/ScreenHeader';
import { NoticeToast } from './NoticeToast';

interface NoticeHostProps {
  children: ReactNode;
}

/**
 * Shows the current notice as a toast below the header. The write failure
 * banner can last, so it moves `children` down instead of covering them.
 */
export const NoticeHost = ({ children }: NoticeHostProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = useAppSelector(selectCurrentNotice);
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  const contentInsets = useMemo(
    () => (hasWriteFailure ? { ...insets, top: 0 } : insets),
    [hasWriteFailure, insets],
  );
  return (
    <>
      {hasWriteFailure && (
        <Banner
          icon="content-save-alert"
          color={colors.delete}
          title={t('notices.writeFailureTitle')}
          message={t('notices.writeFailureMessage')}
          style={[styles.banner, { marginTop: insets.top + spacing.sm }]}
        />
      )}
      <View style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>
          {children}
        </SafeAreaInsetsContext>
        {notice && (
          <View
            style={[styles.toast, { top: contentInsets.top + HEADER_HEIGHT }]}
          >
            <NoticeToast key={notice.id} notice={notice} />
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
  content: { flex: 1 },
  toast: { position: 'absolute', right: spacing.lg, left: spacing.lg },
});
