import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsSigningIn } from '../store/selectors/statusSelectors';
import type { Account } from '../types/account';
import { connectAccount, type ConnectResult } from '../usecases/connectAccount';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

interface AccountConnector {
  /** Adds an account, or signs in to `accountToReconnect` again. */
  startSignIn: (accountToReconnect?: Account) => Promise<ConnectResult>;
  isConnecting: boolean;
  /** Why the last attempt from this component failed. */
  errorMessage: string | null;
}

export const useConnectAccount = (): AccountConnector => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnecting = useAppSelector(selectIsSigningIn);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const startSignIn = async (
    accountToReconnect?: Account,
  ): Promise<ConnectResult> => {
    setErrorMessage(null);
    const result = await dispatch(connectAccount(accountToReconnect?.id));
    if (result === 'denied' || result === 'failed') {
      setErrorMessage(t(`onboarding.connectError.${result}`));
    }
    return result;
  };

  return { startSignIn, isConnecting, errorMessage };
};
