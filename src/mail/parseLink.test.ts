import { parseLink } from './parseLink';

test.each([
  ['https://bank.example@shop.example/sale', 'web', 'shop.example'],
  ['mailto:help@shop.example?subject=Hi', 'email', 'help@shop.example'],
  ['tel:+1%20555-0100', 'phone', '+1 555-0100'],
])('reads %s as a %s link to %s', (url, kind, destination) => {
  expect(parseLink(url)).toEqual({ kind, destination, url });
});

test.each(['#top', '/sale', 'file:///a', 'tel:*21*5550100#', 'app:/oauth'])(
  'rejects %s',
  url => {
    expect(parseLink(url)).toBeNull();
  },
);
