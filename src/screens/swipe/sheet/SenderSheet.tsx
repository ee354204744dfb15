import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { SWIPE_TYPES } from '../../../theme/actionStyles';
import { colors, spacing } from '../../../theme/tokens';
import type { SenderGroup } from '../../../types/deck';
import type { AppThunk } from '../../../usecases/AppThunk';
import { archiveAllButNewest } from '../../../usecases/archiveAllButNewest';
import { loadWholeSenderGroup } from '../../../usecases/loadWholeSenderGroup';
import { reviewIndividually } from '../../../usecases/reviewIndividually';
import { submitAction } from '../../../usecases/submitAction';
import { unsubscribeFromSender } from '../../../usecases/unsubscribe/unsubscribeFromSender';
import { ChoiceRow } from './ChoiceRow';
import { SenderHeader } from './SenderHeader';
import { getUnsubscribeKind, UnsubscribeSection } from './UnsubscribeSection';

interface SenderSheetProps {
  group: SenderGroup;
  onClose: () => void;
}

export const SenderSheet = ({
  group,
  onClose,
}: SenderSheetProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const wholeGroupResult = useAsyncResult(
    useCallback(() => dispatch(loadWholeSenderGroup(group)), [dispatch, group]),
  );
  const wholeGroup = wholeGroupResult.value;
  const messageCount = group.messageIds.length;

  const submitChoice = (choice: AppThunk<unknown>): void => {
    onClose();
    dispatch(choice);
  };

  return (
    <Sheet isOpen onClose={onClose}>
      <SenderHeader group={group} />
      {SWIPE_TYPES.map(type => (
        <ChoiceRow
          key={type}
          type={type}
          messageCount={messageCount}
          title={t(`common.bulkAction.${type}`)}
          subtitle={t(`swipe.sheet.${type}`)}
          onPress={() => submitChoice(submitAction(group, type))}
        />
      ))}
      <ListRow
        icon="cards-outline"
        title={t('swipe.sheet.review')}
        subtitle={t('swipe.sheet.reviewDetail')}
        onPress={() => submitChoice(reviewIndividually(group))}
      />
      {isExpanded && (
        <ChoiceRow
          type="archive"
          icon="archive-clock"
          messageCount={messageCount - 1}
          title={t('swipe.sheet.keepNewest')}
          subtitle={t('swipe.sheet.keepNewestDetail', {
            count: messageCount - 1,
          })}
          onPress={() => submitChoice(archiveAllButNewest(group))}
        />
      )}
      {isExpanded && wholeGroup && (
        <ChoiceRow
          type="unsubscribe"
          icon="delete-sweep"
          messageCount={wholeGroup.messageIds.length}
          title={t(`swipe.sheet.${getUnsubscribeKind(wholeGroup)}.trash`)}
          subtitle={t('swipe.sheet.trashDetail', {
            emails: t('common.emailCount', {
              count: wholeGroup.messageIds.length,
            }),
          })}
          onPress={() =>
            submitChoice(unsubscribeFromSender(wholeGroup, 'trash'))
          }
        />
      )}
      {/* The sheet grows upward. As the last row, this one keeps its position,
          so no action ends up under the finger that tapped it. */}
      <ListRow
        icon="dots-horizontal"
        title={t(isExpanded ? 'swipe.sheet.less' : 'swipe.sheet.more')}
        isExpanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textLowEmphasis}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <View style={styles.unsubscribe}>
        <UnsubscribeSection
          cardMessageCount={messageCount}
          wholeGroupResult={wholeGroupResult}
          onUnsubscribe={target => submitChoice(unsubscribeFromSender(target))}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  unsubscribe: { gap: spacing.sm, marginTop: spacing.sm },
});
