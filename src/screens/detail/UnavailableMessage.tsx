import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useConnectAccount } from '../../hooks/useConnectAccount';
import { selectActiveAccount } from '../../store/selectors/accountSelectors';
import { selectLevel } from '../../store/selectors/gameSelectors';
import type { ConnectionProblem } from '../../store/selectors/statusSelectors';
import { retryConnection } from '../../usecases/retryConnection';

interface UnavailableMessageProps {
  problem: ConnectionProblem;
}

export const UnavailableMessage = ({
  problem,
}: UnavailableMessageProps): ReactElement => {
  const { t } = useTranslation();
  const level = useAppSelector(selectLevel).number;
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectActiveAccount);
  const { startSignIn, errorMessage } = useConnectAccount();
  const actions: Partial<Record<ConnectionProblem, ButtonAction>> = {
    reauthNeeded: {
      label: t('common.reconnect'),
      onPress: () => startSignIn(account),
    },
    serverUnreachable: {
      label: t('common.retry'),
      onPress: () => dispatch(retryConnection()),
    },
  };
  return (
    <EmptyState
      level={level}
      title={t(`detail.unavailable.${problem}.title`)}
      message={errorMessage ?? t(`detail.unavailable.${problem}.message`)}
      action={actions[problem]}
    />
  );
};
