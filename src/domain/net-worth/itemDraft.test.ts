import { buildAccount } from '@test/support/builders';
import { changeDraftKind, createItemDraft, linkDraftAccount, validateItemDraft } from './itemDraft';

function buildDraft(overrides = {}) {
  return { ...createItemDraft(undefined, 'GBP'), name: 'Savings', valueText: '10', ...overrides };
}

it('marks a loan or card as a debt', () => {
  expect(changeDraftKind(buildDraft(), 'debt').isDebt).toBe(true);
});

it.each([
  ['current', false],
  ['savings', false],
  ['credit_card', true],
  ['loan', true],
])('sets isDebt for a linked %s account to %s', (type, expected) => {
  expect(linkDraftAccount(buildDraft(), buildAccount({ type })).isDebt).toBe(expected);
});

it("takes the linked account's currency", () => {
  expect(linkDraftAccount(buildDraft(), buildAccount({ currency: 'EUR' })).currency).toBe('EUR');
});

it('keeps a typed name when an account is linked', () => {
  expect(linkDraftAccount(buildDraft(), buildAccount()).name).toBe('Savings');
});

it('refuses a blank name', () => {
  expect(validateItemDraft(buildDraft({ name: ' ' }), null, '.').errors.name).toBe('Enter a name.');
});

it('needs a value when the item has none', () => {
  expect(validateItemDraft(buildDraft({ valueText: null }), null, '.').submission).toBeNull();
});

it('records no value when the field is untouched', () => {
  const { submission } = validateItemDraft(buildDraft({ valueText: null }), '10.00', '.');

  expect(submission.value).toBeNull();
});

it('accepts an overdrawn cash account', () => {
  const { submission } = validateItemDraft(buildDraft({ valueText: '-50' }), null, '.');

  expect(submission.value).toBe('-50.00');
});

it('refuses a negative amount owed', () => {
  const { errors } = validateItemDraft(buildDraft({ isDebt: true, valueText: '-50' }), null, '.');

  expect(errors.value).toBe('Enter what you owe, without a minus sign.');
});
