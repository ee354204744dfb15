import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { selectConnectionProblem } from '../../store/selectors/statusSelectors';
import type { SwipeType } from '../../types/action';
import type { Card } from '../../types/deck';
import { dismissMissingMessage } from '../../usecases/dismissMissingMessage';
import { submitAction, type ActionTarget } from '../../usecases/submitAction';
import { useMessageContent, type MessageState } from './useMessageContent';

interface CardDetailState {
  messageIndex: number;
  message: MessageState;
  /** "Only this email": actions leave the rest of a sender's card alone. */
  isSingleMessage: boolean;
  canSubmit: boolean;
  setMessageIndex: (index: number) => void;
  setIsSingleMessage: (isSingleMessage: boolean) => void;
  submitSwipe: (type: SwipeType) => void;
  dismissMessage: () => void;
}

/** A sender's card may hold mail from a similar address, so `headers` decides. */
const buildMessageTarget = (
  accountId: string,
  message: MessageState,
): ActionTarget | null => {
  if (message.status !== 'loaded') {
    return null;
  }
  const { id, fromName, fromAddress } = message.content.headers;
  return { accountId, mode: 'solo', messageIds: [id], fromName, fromAddress };
};

export const useCardDetail = (card: Card): CardDetailState => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const problem = useAppSelector(selectConnectionProblem);
  const [selectedIndex, setMessageIndex] = useState(0);
  const [isSingleMessage, setIsSingleMessage] = useState(false);

  const { accountId, messageIds } = card;
  const messageIndex = Math.min(selectedIndex, messageIds.length - 1);
  const messageId = messageIds[messageIndex] ?? card.key;
  const message = useMessageContent(accountId, messageId);
  const target = isSingleMessage
    ? buildMessageTarget(accountId, message)
    : card;

  const submitSwipe = (type: SwipeType): void => {
    // A second tap can arrive while the screen closes.
    if (!target || !navigation.isFocused()) {
      return;
    }
    playHaptic('impact');
    void dispatch(submitAction(target, type));
    if (!isSingleMessage) {
      navigation.goBack();
    }
  };

  return {
    messageIndex,
    message,
    isSingleMessage,
    canSubmit: problem === null && target !== null,
    setMessageIndex,
    setIsSingleMessage,
    submitSwipe,
    dismissMessage: () => dispatch(dismissMissingMessage(accountId, messageId)),
  };
};
