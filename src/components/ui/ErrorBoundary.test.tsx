import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createI18n } from '../../i18n/createI18n';
import { ErrorBoundary } from './ErrorBoundary';

const renderBrokenScreen = async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await createTestRuntime({
    settings: { isCrashReportingEnabled: true },
  });
  const renderContent = jest.fn((): string => {
    throw new RangeError('Injected render failure');
  });
  const Content = () => <Text>{renderContent()}</Text>;
  render(
    <Provider store={app.store}>
      <I18nextProvider i18n={createI18n()}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </I18nextProvider>
    </Provider>,
  );
  return { app, renderContent };
};

test('Retry renders the screen again', async () => {
  const { renderContent } = await renderBrokenScreen();

  renderContent.mockReturnValue('Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a render error is sent as a crash report', async () => {
  const { app } = await renderBrokenScreen();
  const getReports = () => app.telemetryApi.getAcceptedBodies('crash');

  await app.advanceUntil(() => getReports().length > 0);

  expect(JSON.stringify(getReports())).toContain('RangeError');
});
