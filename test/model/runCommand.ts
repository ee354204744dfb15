import { selectUnsubscribePrompt } from '../../src/store/selectors/statusSelectors';
import { settingsChanged } from '../../src/store/slices/settingsSlice';
import { promptClosed } from '../../src/store/slices/unsubscribeSlice';
import { chooseMode } from '../../src/usecases/chooseMode';
import { rescanInbox } from '../../src/usecases/rescanInbox';
import { retryAction } from '../../src/usecases/retryAction';
import { switchAccount } from '../../src/usecases/switchAccount';
import { undoAction } from '../../src/usecases/undoAction';
import { acceptUnsubscribeOffer } from '../../src/usecases/unsubscribe/acceptUnsubscribeOffer';
import { recordUnsubscribeResult } from '../../src/usecases/unsubscribe/recordUnsubscribeResult';
import { canRetry, canUndo } from '../../src/utils/actionState';
import type { Command } from './scenario';
import type { Simulation } from './Simulation';
import { swipeTopCard } from './swipeTopCard';

const HISTORY_BUTTONS = {
  undo: { isOffered: canUndo, createUseCase: undoAction },
  retry: { isOffered: canRetry, createUseCase: retryAction },
};

/** Accepts each offer and fails each page, which leads to the mail fallback. */
const answerUnsubscribePrompts = (simulation: Simulation): void => {
  const { dispatch } = simulation.app.store;
  const prompt = selectUnsubscribePrompt(simulation.getState());
  if (!prompt) {
    return;
  }
  if (prompt.kind === 'offer') {
    void dispatch(acceptUnsubscribeOffer(prompt));
  } else {
    dispatch(promptClosed(prompt));
    void dispatch(recordUnsubscribeResult(prompt, 'failed'));
  }
  answerUnsubscribePrompts(simulation);
};

export const runCommand = async (
  simulation: Simulation,
  command: Command,
): Promise<void> => {
  const { app } = simulation;
  const { dispatch } = app.store;
  const { settings } = simulation.getState();
  const model = simulation.getActiveModel();

  switch (command.kind) {
    case 'swipe':
      return swipeTopCard(simulation, command.decision);
    case 'undo':
    case 'retry': {
      const { isOffered, createUseCase } = HISTORY_BUTTONS[command.kind];
      const actions = simulation.getActions().filter(isOffered).reverse();
      const action = actions[command.index % actions.length];
      return action && dispatch(createUseCase(action.id));
    }
    case 'answerUnsubscribePrompts':
      return answerUnsubscribePrompts(simulation);
    case 'switchAccount': {
      const otherModel = simulation.models.find(other => other !== model);
      return otherModel && dispatch(switchAccount(otherModel.account.id));
    }
    case 'switchMode':
      return dispatch(chooseMode(settings.mode === 'bulk' ? 'solo' : 'bulk'));
    case 'rescan':
      return dispatch(rescanInbox());
    case 'toggleEarlyArchive': {
      const isOn = simulation.hasEarlyArchive && settings.earlyArchive !== 'on';
      dispatch(settingsChanged({ earlyArchive: isOn ? 'on' : 'off' }));
      return;
    }
    case 'changeMailbox':
      return model.applyOutsideChange(command.change, command.index);
    case 'failWrites': {
      const { skipCount, count } = command;
      let writeCount = 0;
      app.storage.failingWrites = () => {
        writeCount += 1;
        return writeCount > skipCount && writeCount <= skipCount + count;
      };
      return;
    }
    case 'toggleNetwork':
      return app.network.setOnline(!app.network.isOnline);
    case 'toggleForeground':
      return app.appState.setForeground(!app.appState.isForeground());
    case 'expireTokens':
      return app.google.expireAccessTokens(model.account.email);
    case 'revokeGrant':
      return app.google.revokeGrant(model.account.email);
    case 'recoverConnection':
      return simulation.recoverConnection();
    case 'restart':
      return app.restart();
    case 'wait':
      return app.advanceBy(command.durationMs);
  }
};
