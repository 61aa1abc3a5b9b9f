import { cleanReply } from './cleanReply';

it.each([
  ['emphasis', 'You spent **£12.50** at _Tesco_.', 'You spent £12.50 at Tesco.'],
  ['a heading', '## Summary\nYou spent £12.50.', 'You spent £12.50.'],
  [
    'list markers',
    '1. Tesco took £9.00\n2. Aldi took £3.50.',
    'Tesco took £9.00. Aldi took £3.50.',
  ],
  ['a link target', 'See [Tesco](https://example.com).', 'See Tesco.'],
  ['the quotes around a name', 'You like “Pret”.', 'You like Pret.'],
  [
    'an acknowledgement of the prompt',
    "Okay, here's the answer:\nYou spent £12.50.",
    'You spent £12.50.',
  ],
  ['an answer label', 'Answer: You spent £12.50.', 'You spent £12.50.'],
  ['a sentence that was cut off', 'You spent £12.50. Tesco took £9.0', 'You spent £12.50.'],
  ['a reply with no whole sentence', 'You spent £12.5', ''],
])('removes %s', (_description, reply, expectedText) => {
  expect(cleanReply(reply)).toBe(expectedText);
});

it('keeps a sentence that ends in an emoji', () => {
  expect(cleanReply('You spent £12.50 😊')).toBe('You spent £12.50 😊');
});
