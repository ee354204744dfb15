import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useConnectAccount } from '../../hooks/useConnectAccount';
import { selectActiveAccount } from '../../store/selectors/accountSelectors';
import { selectDeck } from '../../store/selectors/deckSelectors';
import { selectConnectionProblem } from '../../store/selectors/statusSelectors';
import { rescanInbox } from '../../usecases/rescanInbox';
import { retryConnection } from '../../usecases/retryConnection';

const ReconnectBanner = (): ReactElement => {
  const { t } = useTranslation();
  const account = useAppSelector(selectActiveAccount);
  const { startSignIn, isConnecting, errorMessage } = useConnectAccount();
  return (
    <Banner
      icon="account-alert"
      title={t('swipe.banner.reauthNeeded.title')}
      message={
        errorMessage ??
        t(
          isConnecting
            ? 'onboarding.connecting'
            : 'swipe.banner.reauthNeeded.message',
        )
      }
      action={{
        label: t('common.reconnect'),
        onPress: () => startSignIn(account),
      }}
    />
  );
};

interface ProblemBannerProps {
  /** Shown while there is no problem. */
  fallback: ReactElement;
}

export const ProblemBanner = ({
  fallback,
}: ProblemBannerProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectConnectionProblem);
  // Without cards, the deck's placeholder reports a failed scan.
  const scanFailure = useAppSelector(state => {
    const deck = selectDeck(state);
    return deck?.scanStatus === 'failed' && deck.cards.length > 0
      ? deck.scanFailure
      : null;
  });

  if (problem === 'offline') {
    return (
      <Banner
        icon="wifi-off"
        title={t('swipe.banner.offline.title')}
        message={t('swipe.banner.offline.message')}
      />
    );
  }
  if (problem === 'reauthNeeded') {
    return <ReconnectBanner />;
  }
  if (problem === 'serverUnreachable') {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('swipe.banner.serverUnreachable.title')}
        message={t('swipe.banner.serverUnreachable.message')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(retryConnection()),
        }}
      />
    );
  }
  if (scanFailure) {
    return (
      <Banner
        icon="alert"
        title={t('swipe.banner.scanFailed')}
        message={t(`common.failure.${scanFailure}`)}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(rescanInbox()),
        }}
      />
    );
  }
  return fallback;
};
