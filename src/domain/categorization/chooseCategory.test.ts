import { categorizeDescription } from '@test/support/categorizationBuilders';

const INFLOW = { amount: '10.00' };
const CARD_INFLOW = { amount: '10.00', accountType: 'credit_card' };

describe('an outflow', () => {
  it.each([
    ['a listed merchant', 'OCTOPUS ENERGY', 'bills'],
    ['a generated brand', 'POUNDSTRETCHER 221 LEEDS', 'shopping'],
    ['an ordinary-word brand as the whole name', 'NEXT 0412 LONDON', 'shopping'],
    ['an ordinary-word brand inside a name', 'THE NEXT STEP', 'uncategorized'],
    ['a keyword', 'ZORBLAX PHARMACY', 'health'],
    ['a keyword inside another word', 'PARENTHESIS', 'uncategorized'],
    ['the longer of two keywords', 'ZORBLAX PUB INSURANCE', 'insurance'],
    ['a keyword beside a weak keyword', 'MARKETPLACE CAFE', 'eating-out'],
    ['a keyword in the name and one in the memo', 'ZORBLAX CAFE, UNIVERSITY', 'eating-out'],
    ['a keyword in a street name', 'ZORBLAX 12 CHURCH ROAD', 'uncategorized'],
    ["a chain's department", 'TESCO PAY AT PUMP', 'transport'],
    ['interest', 'INTEREST', 'fees'],
    ['a bank fee that names the purchase', 'NON-STERLING TRANSACTION FEE NETFLIX', 'fees'],
    ['a note on an included fee', 'NETFLIX Exchange Rate 1.2 Non-sterling fee', 'entertainment'],
    ['a fee for a service', 'ZORBLAX SCHOOL FEES', 'education'],
    ['a cash machine at a shop', 'ATM TESCO', 'cash'],
    ['a cash machine fee', 'ATM OPERATOR FEE', 'fees'],
    ['a card issuer', 'AMERICAN EXPRESS', 'debt-repayments'],
    ['a card repayment', 'CREDIT CARD PAYMENT', 'debt-repayments'],
    ['an internal transfer to a card', 'INTERNAL TRANSFER BARCLAYCARD', 'debt-repayments'],
    ['a mortgage', 'ZORBLAX HOME LOAN', 'housing'],
    ['a transfer to savings', 'TRANSFER TO SAVINGS', 'transfers'],
    ['a transfer to a named pot', 'Transfer to Groceries Pot', 'transfers'],
    ['a pot without transfer wording', 'THE ZORBLAX POT', 'uncategorized'],
    ['a transfer to a person', 'TRANSFER TO A CUSTOMER', 'uncategorized'],
    ['the paying account', 'TRANSFER TO A CUSTOMER FROM SAVINGS', 'uncategorized'],
    ['a masked account number', 'Transfer to xx1234 car rego', 'transfers'],
    ["a bank's code for an own transfer", 'AB123 TFR-TO 1234567', 'transfers'],
    ['a full account number', 'Transfer to 12345678', 'uncategorized'],
    ['an internal transfer to a mortgage', 'INTERNAL TRANSFER TO MORTGAGE', 'housing'],
    ['a transfer to a pot for the mortgage', 'TRANSFER TO MORTGAGE POT', 'transfers'],
    ['a transfer to an investment company', 'STANDING ORDER OAK INVESTMENTS LTD RENT', 'housing'],
    ["a shop's card", 'BEST BUY AUTO PYMT', 'debt-repayments'],
    ['a name joined to a booking number', 'PREMIER INN12345678', 'travel'],
    ['salary wording', 'A CUSTOMER WAGES', 'uncategorized'],
  ])('with %s: "%s" is %s', (_, description, expectedCategoryId) => {
    expect(categorizeDescription(description).categoryId).toBe(expectedCategoryId);
  });

  it.each([
    ['DE', 'STADTBAECKEREI ZORBLAX', 'eating-out'],
    ['DE', 'Zorblax Hausratversicherung', 'insurance'],
    ['DE', 'Kontoführungsgebühr', 'fees'],
    ['DE', 'Darlehen 12345 Tilgung 210,00 Zinsen 39,00', 'debt-repayments'],
    ['DE', 'Stadtwerke Stuttgart', 'bills'],
    ['FR', 'RETRAIT DAB 12/03', 'cash'],
    ['FR', 'REMBOURSEMENT DE PRET 12345', 'debt-repayments'],
    ['ES', 'RECIBO ALQUILER MARZO', 'housing'],
    ['NL', 'Naar Oranje Spaarrekening', 'transfers'],
    ['NO', 'Husleie mars', 'housing'],
    ['FI', 'ZORBLAX APTEEKKI', 'health'],
    ['BR', 'POSTO ZORBLAX', 'transport'],
    ['GB', 'POSTO ZORBLAX', 'uncategorized'],
    ['GB', 'FARMACIA ZORBLAX', 'health'],
    ['GB', 'ZORBLAX GAS', 'bills'],
    ['US', 'ZORBLAX GAS', 'transport'],
    ['CA', 'INDIGO', 'shopping'],
    ['IN', 'INDIGO', 'travel'],
  ])('in region %s: "%s" is %s', (regionCode, description, expectedCategoryId) => {
    expect(categorizeDescription(description, { regionCode }).categoryId).toBe(expectedCategoryId);
  });
});

describe('an inflow on a current account', () => {
  it.each([
    ['TESCO STORES 3297', 'groceries'],
    ['TESCO STORES PAYROLL', 'salary'],
    ['REFUND ZORBLAX CAFE', 'eating-out'],
    ['CARD PAYMENT ZORBLAX CAFE', 'eating-out'],
    ['VISA DEBIT EBAY PAYOUT', 'other-income'],
    ['ZORBLAX LOAN ADVANCE', 'debt-repayments'],
    ['INTEREST', 'other-income'],
    ['HMRC REFUND', 'other-income'],
    ['EBAY PAYOUT', 'other-income'],
    ['OVERDRAFT FEE REVERSAL', 'fees'],
    ['Transfer from linked account', 'transfers'],
    ['FROM SAVINGS', 'transfers'],
    ['TRANSFER FROM BONUS SAVER', 'transfers'],
  ])('"%s" is %s', (description, categoryId) => {
    expect(categorizeDescription(description, INFLOW)).toMatchObject({
      categoryId,
      categorySource: 'keyword',
    });
  });

  it.each([
    'NORTHWIND LTD',
    'ORION LTD',
    'ZORBLAX CAFE',
    'BGC TESCO STORES',
    'DOORDASH PPD ID: 1234567890',
    'DEBIT CARD ATM DEPOSIT',
    'TRANSFER FROM A CUSTOMER',
  ])('"%s" is Other income and needs a category', (description) => {
    expect(categorizeDescription(description, INFLOW)).toMatchObject({
      categoryId: 'other-income',
      categorySource: 'default',
    });
  });
});

describe('an inflow on a card', () => {
  it.each([
    ['PAYMENT RECEIVED - THANK YOU', 'transfers'],
    ['DIRECT DEBIT', 'transfers'],
    ['AMAZON PAYMENTS', 'shopping'],
    ['ZORBLAX CAFE', 'eating-out'],
    ['INTEREST ADJUSTMENT', 'fees'],
    ['CASHBACK', 'other-income'],
    ['CASHBACK REDEMPTION PYMT', 'other-income'],
    ['ZORBLAX', 'uncategorized'],
  ])('"%s" is %s', (description, expectedCategoryId) => {
    expect(categorizeDescription(description, CARD_INFLOW).categoryId).toBe(expectedCategoryId);
  });
});
