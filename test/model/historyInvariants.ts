import assert from 'node:assert/strict';
import { calculatePoints } from '../../src/game/points';
import { selectPoints } from '../../src/store/selectors/gameSelectors';
import type { Simulation } from './Simulation';

export const assertPointsMatchHistory = (simulation: Simulation): void => {
  const expectedPoints = simulation
    .getActions()
    .filter(({ state }) => state === 'pending' || state === 'done')
    .map(({ type, state, movedCount, messageCount }) =>
      calculatePoints(type, state === 'done' ? movedCount : messageCount),
    )
    .reduce((total, points) => total + points, 0);
  assert.deepEqual(
    { points: selectPoints(simulation.getState()) },
    { points: expectedPoints },
  );
};

export const assertStoredActionsExist = (simulation: Simulation): void => {
  const actionIds = simulation.getActions().map(({ id }) => id);
  const lostActionIds = simulation.storedActionIds.filter(
    id => !actionIds.includes(id),
  );
  assert.deepEqual({ lostActionIds }, { lostActionIds: [] });
};

/** Each unsubscribe action accounts for at most one mail and one POST. */
export const assertNoRepeatedUnsubscribe = (simulation: Simulation): void => {
  const getDomain = (address?: string | null) => address?.split('@')[1];
  const actionDomains = simulation
    .getActions()
    .filter(({ type }) => type === 'unsubscribe')
    .map(({ senderAddress }) => getDomain(senderAddress));
  const mailDomains = simulation.models
    .flatMap(({ mailbox }) => mailbox.sentMail)
    .map(({ recipients }) => getDomain(recipients[0]));
  const postDomains = simulation.app.google.unsubscribeRequests.map(
    ({ url }) => new URL(url).host,
  );

  for (const requestDomains of [mailDomains, postDomains]) {
    for (const domain of requestDomains) {
      const countMatches = (domains: unknown[]) =>
        domains.filter(other => other === domain).length;
      assert.ok(
        countMatches(requestDomains) <= countMatches(actionDomains),
        `${domain} received more unsubscribe requests than it has actions`,
      );
    }
  }
};
