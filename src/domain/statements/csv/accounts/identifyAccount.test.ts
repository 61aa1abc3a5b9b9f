import { parseCsv } from '@test/support/parseCsv';

it('does not take an account that receives a salary for a card', async () => {
  const { accountType } = await parseCsv([
    'Date,Description,Amount',
    '16/03/2026,Payment Thank You,25.00',
    '17/03/2026,Alder payroll,900.00',
    '18/03/2026,Birch,-9.00',
  ]);

  expect(accountType).toBeNull();
});

it('takes an account that is named after a card network for a card', async () => {
  const { accounts } = await parseCsv([
    'Account type,Date,Description,Amount',
    'Chequing,16/03/2026,Alder,-4.50',
    'Chequing,17/03/2026,Birch,-9.00',
    'Visa,18/03/2026,Cedar,-2.00',
  ]);

  expect(accounts.map(({ accountType }) => accountType)).toEqual(['current', 'credit_card']);
});
