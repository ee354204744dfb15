import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { BodyText } from '../../../components/ui/BodyText';
import { Button } from '../../../components/ui/Button';
import type { AsyncResult } from '../../../hooks/useAsyncResult';
import { getUrlHost } from '../../../mail/url';
import { ACTION_STYLES } from '../../../theme/actionStyles';
import { colors } from '../../../theme/tokens';
import type { SenderGroup } from '../../../types/deck';
import type { UnsubscribeMethod } from '../../../types/mail';

/** A sender that offers no unsubscribe method can only be blocked. */
export const getUnsubscribeKind = (
  group: SenderGroup,
): 'unsubscribe' | 'block' =>
  group.unsubscribeMethods.length > 0 ? 'unsubscribe' : 'block';

const describeMethod = (method: UnsubscribeMethod, t: TFunction): string =>
  t(`swipe.sheet.method.${method.method}`, {
    target:
      method.method === 'mailto' ? method.to : getUrlHost(method.url) ?? '',
  });

interface UnsubscribeSectionProps {
  /** Messages on the card, which an active query narrows. */
  cardMessageCount: number;
  wholeGroupResult: AsyncResult<SenderGroup>;
  onUnsubscribe: (wholeGroup: SenderGroup) => void;
}

export const UnsubscribeSection = ({
  cardMessageCount,
  wholeGroupResult: { value: wholeGroup, hasFailed, reload },
  onUnsubscribe,
}: UnsubscribeSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { color, icon } = ACTION_STYLES.unsubscribe;
  if (hasFailed) {
    return (
      <Banner
        icon="alert"
        title={t('swipe.sheet.countFailed')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  if (!wholeGroup) {
    return <Banner icon="timer-sand" title={t('swipe.sheet.counting')} />;
  }

  const kind = getUnsubscribeKind(wholeGroup);
  const count = wholeGroup.messageIds.length;
  const [method] = wholeGroup.unsubscribeMethods;
  return (
    <>
      {count > cardMessageCount && (
        <BodyText isBold size={13} color={color} align="center">
          {t('swipe.sheet.beyondFilter', { count })}
        </BodyText>
      )}
      <Button
        icon={icon}
        color={color}
        label={t(`swipe.sheet.${kind}.archive`)}
        onPress={() => onUnsubscribe(wholeGroup)}
      />
      {method && (
        <BodyText
          isBold
          size={13}
          color={colors.textMediumEmphasis}
          align="center"
        >
          {describeMethod(method, t)}
        </BodyText>
      )}
      <BodyText size={13} color={colors.textLowEmphasis} align="center">
        {t(`swipe.sheet.${kind}.explanation`, {
          emails: t('common.emailCount', { count }),
        })}
      </BodyText>
    </>
  );
};
