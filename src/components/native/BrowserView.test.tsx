import { fireEvent, render, screen } from '@testing-library/react-native';
import { BrowserView } from './BrowserView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.useFakeTimers();

const PAGE_URL = 'https://shop.example/unsubscribe';

const renderBrowser = (url = PAGE_URL) => {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<BrowserView url={url} {...callbacks} />);
  return callbacks;
};

const emitPageEvent = (eventName: string, statusCode?: number) =>
  fireEvent(screen.root, eventName, {
    nativeEvent: { url: PAGE_URL, statusCode },
    preventDefault: jest.fn(),
  });

test('is incognito', () => {
  renderBrowser();

  expect(screen.root).toHaveProp('incognito', true);
});

test.each([
  ['https://shop.example/done', true],
  ['HTTP://shop.example/done', true],
  ['about:srcdoc', true],
  ['intent://scan/#Intent;end', false],
  ['itms-apps://store.example/app', false],
  ['tel:5550100', false],
  ['file:///data/history.db', false],
])('decides the navigation to %s with %s', (url, expected) => {
  renderBrowser();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test.each([
  [
    'http://shop.example/u?next=http://a.example',
    'https://shop.example/u?next=http://a.example',
  ],
  ['HTTP://shop.example?id=1:2', 'https://shop.example?id=1:2'],
  ['http://shop.example:8080/u', 'http://shop.example:8080/u'],
])('opens %s as %s', (url, uri) => {
  renderBrowser(url);

  expect(screen.root).toHaveProp('source', { uri });
});

test('reports the address of a loaded page', () => {
  const { onLoad } = renderBrowser();

  emitPageEvent('load');
  jest.runAllTimers();

  expect(onLoad).toHaveBeenCalledWith(PAGE_URL);
});

test('ignores the load event that Android emits before an error', () => {
  const { onLoad } = renderBrowser();

  emitPageEvent('load');
  emitPageEvent('error');
  jest.runAllTimers();

  expect(onLoad).not.toHaveBeenCalled();
});

test('reports a page with status 500 as an error', () => {
  const { onError } = renderBrowser();

  emitPageEvent('httpError', 500);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('leaves a bot check with status 403 on screen', () => {
  const { onError } = renderBrowser();

  emitPageEvent('httpError', 403);

  expect(onError).not.toHaveBeenCalled();
});
