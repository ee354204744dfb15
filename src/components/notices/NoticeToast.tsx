import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { noticeDismissed } from '../../store/slices/noticesSlice';
import { colors } from '../../theme/tokens';
import type { Action } from '../../types/action';
import type { Notice } from '../../types/notice';
import { Toast, type ToastContent } from '../ui/Toast';
import { ActionFailureToast } from './ActionFailureToast';

const describeUnsubscribeFailure = (
  { unsubscribeResult, senderName: sender }: Action,
  t: TFunction,
): string =>
  unsubscribeResult === 'unanswered'
    ? t('notices.unsubscribeUnanswered', { sender })
    : t('notices.unsubscribeFailed', { sender });

const describeFilterResult = (
  { filterResult, senderName: sender }: Action,
  t: TFunction,
): string =>
  filterResult === 'already_exists' || filterResult === 'limit_reached'
    ? t(`notices.filter.${filterResult}`, { sender })
    : t('notices.filter.failed', { sender });

const describeNotice = (
  notice: Exclude<Notice, { kind: 'actionFailed' }>,
  t: TFunction,
): ToastContent => {
  switch (notice.kind) {
    case 'modeSwitched':
      return {
        icon: 'swap-horizontal',
        color: colors.primary,
        message: t(`notices.modeSwitched.${notice.mode}`),
      };
    case 'actionNotStored':
      return {
        icon: 'content-save-alert',
        color: colors.delete,
        message: t('notices.actionNotStored'),
      };
    case 'queueFull':
      return {
        icon: 'timer-sand',
        color: colors.warning,
        message: t('notices.queueFull'),
      };
    case 'undoIncomplete':
      return {
        icon: 'alert',
        color: colors.warning,
        message: t('notices.undoIncomplete', {
          count: notice.action.unrestoredCount,
        }),
      };
    case 'unsubscribeFailed':
      return {
        icon: 'email-alert',
        color: colors.warning,
        message: describeUnsubscribeFailure(notice.action, t),
      };
    case 'filterNotCreated':
      return {
        icon: 'filter-off',
        color: colors.warning,
        message: describeFilterResult(notice.action, t),
      };
    case 'unsubscribeUndone':
      return {
        icon: 'undo',
        color: colors.unsubscribe,
        message: t('notices.unsubscribeUndone'),
      };
    case 'differentAccountConnected':
      return {
        icon: 'account-switch',
        color: colors.primary,
        message: t('notices.differentAccountConnected', {
          email: notice.email,
        }),
      };
  }
};

interface NoticeToastProps {
  notice: Notice & { id: number };
}

export const NoticeToast = ({ notice }: NoticeToastProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dismissNotice = (): void => {
    dispatch(noticeDismissed(notice.id));
  };
  if (notice.kind === 'actionFailed') {
    return (
      <ActionFailureToast
        action={notice.action}
        hasRetriesLeft={notice.canRetry}
        onDismiss={dismissNotice}
      />
    );
  }
  return <Toast {...describeNotice(notice, t)} onDismiss={dismissNotice} />;
};
