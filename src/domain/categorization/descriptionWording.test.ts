import { hasRefundWording, hasTransferWording } from './descriptionWording';

it.each([
  'TRANSFER TO A CUSTOMER',
  'TFR 123456',
  'PAYMENT RECEIVED - THANK YOU',
  'From Savings',
  'Echtzeitüberweisung',
  'UEBERWEISUNG',
  'VIR SEPA',
  'Overføring til sparekonto',
  'PIX ENVIADO',
])('finds transfer wording in "%s"', (description) => {
  expect(hasTransferWording(description)).toBe(true);
});

it.each(['CARD PAYMENT TO TESCO', 'VIRGIN MEDIA', 'TED BAKER', 'DOC MARTENS', ''])(
  'finds no transfer wording in "%s"',
  (description) => {
    expect(hasTransferWording(description)).toBe(false);
  },
);

it.each([
  ['CURRYS REFUND', true],
  ['CARD PAYMENT CURRYS', true],
  ['CURRYS GROUP LTD', false],
])('tells whether "%s" has refund wording', (description, expected) => {
  expect(hasRefundWording(description)).toBe(expected);
});
