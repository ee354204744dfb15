import { convertTextToHtml } from './convertTextToHtml';

test('escapes markup', () => {
  expect(convertTextToHtml('<b>&amp;')).toContain('>&lt;b&gt;&amp;amp;<');
});

test.each(['See URL.', '(URL)', '<URL>', '"URL", then'])(
  'links the URL in %s without its punctuation',
  template => {
    const text = template.replace('URL', 'https://shop.example/?a=1&b=2');

    expect(convertTextToHtml(text)).toContain(
      '<a href="https://shop.example/?a=1&amp;b=2">',
    );
  },
);
