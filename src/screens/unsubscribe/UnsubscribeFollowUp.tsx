import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getUrlHost } from '../../mail/url';
import { selectUnsubscribePrompt } from '../../store/selectors/statusSelectors';
import { promptClosed } from '../../store/slices/unsubscribeSlice';
import { colors } from '../../theme/tokens';
import { acceptUnsubscribeOffer } from '../../usecases/unsubscribe/acceptUnsubscribeOffer';

/** Opens a sender's unsubscribe page, or offers the next method after a failure. */
export const UnsubscribeFollowUp = (): ReactElement | null => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const prompt = useAppSelector(selectUnsubscribePrompt);

  useEffect(() => {
    if (prompt?.kind === 'page' && prompt.method.method === 'web') {
      navigation.navigate('UnsubscribePage', {
        prompt,
        url: prompt.method.url,
      });
    }
  }, [navigation, prompt]);

  if (prompt?.kind !== 'offer') {
    return null;
  }
  const { method } = prompt;
  const isMail = method.method === 'mailto';
  return (
    <ConfirmDialog
      isOpen
      icon="email-off-outline"
      color={colors.unsubscribe}
      title={t('unsubscribe.offer.title', { sender: prompt.senderName })}
      message={
        isMail
          ? t('unsubscribe.offer.mailto', { recipient: method.to })
          : t('unsubscribe.offer.web', {
              host: getUrlHost(method.url) ?? method.url,
            })
      }
      confirmLabel={t(
        isMail ? 'unsubscribe.offer.sendMail' : 'unsubscribe.offer.openPage',
      )}
      cancelLabel={t('unsubscribe.offer.decline')}
      onConfirm={() => void dispatch(acceptUnsubscribeOffer(prompt))}
      onCancel={() => dispatch(promptClosed(prompt))}
    />
  );
};
