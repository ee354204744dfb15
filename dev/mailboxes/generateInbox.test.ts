import { generateInbox, type InboxOptions } from './generateInbox';

const generateTestInbox = (options: Partial<InboxOptions> = {}) =>
  generateInbox({
    seed: 1,
    nowMs: Date.UTC(2027, 0, 12),
    messageCount: 2000,
    distribution: { kind: 'ranked', topSenderCount: 300 },
    ...options,
  });

const countBySender = (options?: Partial<InboxOptions>) => {
  const counts = new Map<string | undefined, number>();
  for (const { from } of generateTestInbox(options)) {
    const address = from?.split('<')[1];
    counts.set(address, (counts.get(address) ?? 0) + 1);
  }
  return Array.from(counts.values());
};

const getDates = (seed: number) =>
  generateTestInbox({ seed }).map(({ date }) => date);

it('generates exactly messageCount messages', () => {
  expect(generateTestInbox({ messageCount: 333 })).toHaveLength(333);
});

it('gives the sender of rank r max(1, round(c / r)) messages', () => {
  const counts = countBySender();
  expect(counts).toEqual(
    counts.map((_, index) => Math.max(1, Math.round(300 / (index + 1)))),
  );
});

it('gives no sender more than 3% of a flat inbox', () => {
  expect(
    Math.max(...countBySender({ distribution: { kind: 'flat' } })),
  ).toBeLessThan(60);
});

it('has 20,000 distinct senders', () => {
  expect(
    countBySender({ messageCount: 20_000, distribution: { kind: 'distinct' } }),
  ).toHaveLength(20_000);
});

it('repeats an inbox for the same seed', () => {
  expect(getDates(7)).toEqual(getDates(7));
});

it('varies an inbox with the seed', () => {
  expect(getDates(7)).not.toEqual(getDates(8));
});

it('fills every placeholder', () => {
  const texts = generateTestInbox().map(
    ({ subject, text }) => `${subject} ${text}`,
  );
  expect(texts.filter(text => /[{}]|undefined/.test(text))).toEqual([]);
});
