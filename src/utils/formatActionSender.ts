import type { TFunction } from 'i18next';
import type { Action } from '../types/action';

export const formatActionSender = (action: Action, t: TFunction): string =>
  action.senderName || t('common.unknownSender');
