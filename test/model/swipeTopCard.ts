import { selectDeck } from '../../src/store/selectors/deckSelectors';
import type { Card } from '../../src/types/deck';
import type { AppThunk } from '../../src/usecases/AppThunk';
import { archiveAllButNewest } from '../../src/usecases/archiveAllButNewest';
import { submitAction } from '../../src/usecases/submitAction';
import { unsubscribeFromSender } from '../../src/usecases/unsubscribe/unsubscribeFromSender';
import type { Decision } from './scenario';
import type { Simulation } from './Simulation';

/** A SOLO card has no sender sheet, so the sheet's choices archive it. */
const createUseCase = (
  card: Card,
  decision: Decision,
): AppThunk<Promise<unknown>> => {
  if (decision === 'archive' || decision === 'delete' || decision === 'keep') {
    return submitAction(card, decision);
  }
  if (decision === 'deleteOneMessage') {
    return submitAction({ ...card, mode: 'solo' }, 'delete');
  }
  if (card.mode === 'solo') {
    return submitAction(card, 'archive');
  }
  return decision === 'archiveAllButNewest'
    ? archiveAllButNewest(card)
    : unsubscribeFromSender(
        card,
        decision === 'unsubscribe' ? 'archive' : 'trash',
      );
};

export const swipeTopCard = (
  simulation: Simulation,
  decision: Decision,
): void => {
  const card = selectDeck(simulation.getState())?.cards[0];
  if (!card) {
    return;
  }
  const model = simulation.getActiveModel();
  // Email Detail offers "Only this email" for a message that it has read.
  const messageIds =
    decision === 'deleteOneMessage' && card.mode === 'bulk'
      ? card.previews.slice(0, 1).map(({ id }) => id)
      : card.messageIds;
  const actionCount = simulation.getActions().length;
  const submission = simulation.app.store.dispatch(
    createUseCase({ ...card, messageIds }, decision),
  );
  const action = simulation.getActions()[actionCount];
  if (!action) {
    return;
  }
  model.recordSwipe(action, messageIds);
  void submission.then(() => {
    if (simulation.getActions().some(({ id }) => id === action.id)) {
      simulation.storedActionIds.push(action.id);
    } else {
      model.discardSwipe(action.id);
    }
  });
};
