import { cleanSnippet, decodeHeaderText } from './displayText';

test('decodes the entities of a snippet once', () => {
  expect(cleanSnippet('It&#39;s &lt;b&gt; &amp;amp; more')).toBe(
    "It's <b> &amp; more",
  );
});

test.each([
  '\u200c\u00a0',
  '\u034f \u00ad',
  ' \u200c\u200b\u200d\u200e\u200f\ufeff',
  '&zwnj;&nbsp;',
])('strips the padding %j from a snippet', padding => {
  expect(cleanSnippet(`Sale ${padding.repeat(20)}today`)).toBe('Sale today');
});

test('keeps a joiner inside a Persian word', () => {
  expect(cleanSnippet('نامه\u200cها')).toBe('نامه\u200cها');
});

test('decodes a header into one line', () => {
  expect(decodeHeaderText('=?UTF-8?Q?Caf=C3=A9=0D=0Anews?=')).toBe('Café news');
});
