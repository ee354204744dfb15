import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { dragCard } from '../../../test/acceptance/gestures';
import { createJestClock } from '../../../test/createJestClock';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { FAKE_VIEWS } from '../../../test/fakeViews';
import { DependenciesContext } from '../../hooks/useDependencies';
import { createI18n } from '../../i18n/createI18n';
import type { AppDependencies } from '../../services/AppDependencies';
import { selectCards } from '../../store/selectors/swipeSelectors';
import { CardDeck } from './CardDeck';

afterEach(() => jest.useRealTimers());

test('a drag causes no React render', async () => {
  const clock = createJestClock(new Date());
  const app = await createTestRuntime({
    clock,
    messages: [{ from: 'news@shop.example', count: 2 }],
  });
  await app.advanceBy(0);
  const dependencies: Partial<AppDependencies> = {
    clock,
    haptics: app.haptics,
    views: FAKE_VIEWS,
  };
  const onRender = jest.fn();
  const onSwipe = jest.fn().mockResolvedValue(true);
  render(
    <Provider store={app.store}>
      <DependenciesContext value={dependencies as AppDependencies}>
        <I18nextProvider i18n={createI18n()}>
          <Profiler id="deck" onRender={onRender}>
            <CardDeck
              cards={selectCards(app.store.getState())}
              isDisabled={false}
              placeholder={null}
              onSwipe={onSwipe}
              onOpenDetail={jest.fn()}
              onOpenSheet={jest.fn()}
            />
          </Profiler>
        </I18nextProvider>
      </DependenciesContext>
    </Provider>,
  );
  onRender.mockClear();

  await dragCard({ translationX: -400 });

  expect(onSwipe).toHaveBeenCalledTimes(1);
  expect(onRender).not.toHaveBeenCalled();
});
