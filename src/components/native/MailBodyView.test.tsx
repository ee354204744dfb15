import { fireEvent, render, screen } from '@testing-library/react-native';
import { MailBodyView } from './MailBodyView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const LINK_URL = 'https://shop.example/sale';
const onLinkPress = jest.fn();

const requestNavigation = (url: string) =>
  screen.root.props.onShouldStartLoadWithRequest({ url });

beforeEach(() => {
  onLinkPress.mockClear();
  render(
    <MailBodyView
      html="<p>Sale</p>"
      accessibilityLabel="Body"
      onLinkPress={onLinkPress}
    />,
  );
});

test.each([
  ['javaScriptEnabled', false],
  ['incognito', true],
  ['allowFileAccess', false],
  ['allowsLinkPreview', false],
  ['originWhitelist', ['*']],
])('sets %s to %j', (name, expected) => {
  expect(screen.root).toHaveProp(name, expected);
});

test('loads its own document', () => {
  expect(requestNavigation('about:blank')).toBe(true);
});

test.each([LINK_URL, 'mailto:help@shop.example', 'data:text/html,Sale'])(
  'stops the navigation to %s',
  url => {
    expect(requestNavigation(url)).toBe(false);
  },
);

test('reports a stopped navigation as a link press', () => {
  requestNavigation(LINK_URL);

  expect(onLinkPress).toHaveBeenCalledWith(LINK_URL);
});

test('reports a link that targets a new window', () => {
  fireEvent(screen.root, 'openWindow', {
    nativeEvent: { targetUrl: LINK_URL },
  });

  expect(onLinkPress).toHaveBeenCalledWith(LINK_URL);
});

test('does not report a fragment of its own document', () => {
  requestNavigation('about:blank#top');

  expect(onLinkPress).not.toHaveBeenCalled();
});

test('replaces the web view after its renderer is terminated', () => {
  const terminatedView = screen.root;

  fireEvent(terminatedView, 'contentProcessDidTerminate');

  expect(screen.root === terminatedView).toBe(false);
});
