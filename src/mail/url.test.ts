import { getUrlHost, isPublicHttpsUrl } from './url';

describe('getUrlHost', () => {
  test.each([
    'https://shop.example',
    'HTTP://SHOP.Example:8080/Path',
    'https://shop.example./',
    'https://shop.example/u?email=a@other.example',
    'https://shop.example?email=a@other.example',
    'https://shop.example#@other.example',
    'https://other.example@shop.example/',
    'https://other.example:a@b@shop.example/',
  ])('reads shop.example from %s', url => {
    expect(getUrlHost(url)).toBe('shop.example');
  });

  test.each([
    'shop.example',
    'ftp://shop.example/',
    'https:///shop.example',
    'https://shop.example:port/',
    'https://other.example\\@shop.example/',
    'https://shop%2Eexample/',
    'https://shop\u202e.example/',
  ])('reads no host from %s', url => {
    expect(getUrlHost(url)).toBeNull();
  });
});

describe('isPublicHttpsUrl', () => {
  test.each([
    'shop.example:8443',
    '1.2.shop.example',
    'link_1.shop.example',
    'bücher.example',
    'example.xn--p1ai',
  ])('accepts the host %s', host => {
    expect(isPublicHttpsUrl(`https://${host}/leave`)).toBe(true);
  });

  test.each([
    '192.0.2.1',
    '192.0.2.1.',
    '192.513',
    '3221225985',
    '0xc0000201',
    '0xc0.0x0.0x2.0xa',
    '0300.0.02.01',
    '１９２.０.２.１',
    '192。0。2。1',
    '[2001:db8::1]',
    '[::ffff:192.0.2.1]',
    'localhost',
    'LOCALHOST.',
    'app.localhost',
    'router',
    'printer.local',
    'printer.ｌｏｃａｌ',
    'wiki.internal',
    'router.home.arpa',
    'shop.example@192.0.2.1',
    'user@shop.example',
  ])('rejects the host %s', host => {
    expect(isPublicHttpsUrl(`https://${host}/leave`)).toBe(false);
  });
});
