import { buildHousehold, buildPay } from '@test/support/cashFlowBuilders';
import { detectSalary } from './detectSalary';

const findSalary = (...rows) => detectSalary(buildHousehold(rows.flat())).salary;

describe('schedule', () => {
  it.each([
    ['weekly', '10-23 10-30 11-06 11-13', 'weekly', '2026-11-20'],
    ['fortnightly', '10-09 10-23 11-06 11-20', 'fortnightly', '2026-12-04'],
    ['fortnightly after two payments', '10-23 11-06', 'fortnightly', '2026-11-20'],
    [
      'fortnightly, last moved by a holiday',
      '10-15 10-29 11-12 11-25',
      'fortnightly',
      '2026-12-10',
    ],
    [
      'fortnightly across a missing statement',
      '08-14 08-28 10-09 10-23 11-06',
      'fortnightly',
      '2026-11-20',
    ],
    [
      'on the 15th and the last day',
      '08-14 08-31 09-15 09-30 10-15 10-30 11-13',
      'semimonthly',
      '2026-11-30',
    ],
    ['on the 1st and the 15th', '09-01 09-15 10-01 10-15 10-30 11-13', 'semimonthly', '2026-12-01'],
    ['four-weekly', '08-21 09-18 10-16 11-13', 'four_weekly', '2026-12-11'],
    ['monthly after two payments', '10-23 11-25', 'monthly', '2026-12-25'],
    ['monthly, last moved by a weekend', '08-25 09-25 10-23', 'monthly', '2026-11-25'],
    ['monthly, next moved before a weekend', '07-24 08-25 09-25', 'monthly', '2026-10-23'],
    ['monthly, next moved after a weekend', '07-27 08-25 09-25', 'monthly', '2026-10-26'],
    ['monthly across February', '02-25 03-25', 'monthly', '2026-04-25'],
    ['on the last working day', '01-30 02-27 03-31 04-30 05-29 06-30', 'monthly', '2026-07-31'],
    ['on the last Friday', '05-29 06-26 07-31 08-28 09-25', 'monthly', '2026-10-30'],
    ['on the 1st, moved into the previous month', '09-01 10-01 10-30', 'monthly', '2026-12-01'],
    ['monthly, a week early in December', '09-25 10-23 11-25 12-18', 'monthly', '2027-01-25'],
    ['monthly, on a new day', '07-01 08-03 09-01 10-01 11-16', 'monthly', '2026-12-16'],
  ])('reads pay that is %s', (_name, monthDays, cadence, nextExpected) => {
    expect(findSalary(buildPay(monthDays))).toMatchObject({ cadence, nextExpected });
  });

  it('starts no cycle with a separate bonus', () => {
    const salary = findSalary(
      buildPay('08-25 09-25 10-23'),
      buildPay('11-17', { amount: '5000.00' }),
    );

    expect(salary).toMatchObject({ amount: '3000.00', lastDate: '2026-10-23' });
  });

  it('does not read monthly expenses as a second payday', () => {
    const salary = findSalary(
      buildPay('08-25 09-25 10-23'),
      buildPay('09-10 10-09 11-10', { amount: '85.00' }),
    );

    expect(salary).toMatchObject({ cadence: 'monthly', lastDate: '2026-10-23' });
  });

  it('starts a cycle with much lower pay on payday', () => {
    expect(
      findSalary(buildPay('09-25 10-23'), buildPay('11-25', { amount: '500.00' })).lastDate,
    ).toBe('2026-11-25');
  });
});

describe('amount', () => {
  it('reports a raise from its first payment', () => {
    const salary = findSalary(
      buildPay('08-25 09-25'),
      buildPay('10-23 11-25', { amount: '3150.00' }),
    );

    expect(salary).toMatchObject({
      amount: '3150.00',
      lastRaise: { date: '2026-10-23', previousAmount: '3000.00' },
    });
  });

  it('keeps the usual amount when the latest pay includes a bonus', () => {
    expect(
      findSalary(buildPay('09-25 10-23'), buildPay('11-25', { amount: '7000.00' })).amount,
    ).toBe('3000.00');
  });

  it('reports no raise after a one-off lower payment', () => {
    const salary = findSalary(
      buildPay('07-24 08-25 10-23 11-25'),
      buildPay('09-25', { amount: '2500.00' }),
    );

    expect(salary.lastRaise).toBeUndefined();
  });

  it('adds up pay that is split between accounts', () => {
    const salary = findSalary(
      buildPay('10-23 11-25', { accountId: 'savings', amount: '300.00' }),
      buildPay('10-23 11-25'),
    );

    expect(salary).toMatchObject({ amount: '3300.00', accountId: 'current' });
  });
});

describe('payer', () => {
  it.each([
    ['in one month', '11-06 11-20', {}],
    ['in months that are not consecutive', '09-25 11-25', {}],
    ['of interest', '10-28 11-28', { merchant: 'Interest Applied' }],
    ['in Transfers', '10-23 11-25', { categoryId: 'transfers' }],
    ['that are excluded', '10-23 11-25', { excluded: true }],
    ['on a card', '10-23 11-25', { accountId: 'card' }],
    ['that the user put in Other income', '10-23 11-25', { categorySource: 'user' }],
    ['that are refunds', '09-03 10-21 11-09', { categoryId: 'shopping', description: 'REFUND' }],
  ])('finds no salary in inflows %s', (_name, monthDays, overrides) => {
    expect(findSalary(buildPay(monthDays, overrides))).toBeNull();
  });

  it('finds no salary in cashback beside one month of pay', () => {
    expect(
      findSalary(
        buildPay('10-28 11-28', { merchant: 'Cashback', amount: '5.00' }),
        buildPay('11-25'),
      ),
    ).toBeNull();
  });

  it('finds the employer among many smaller payers', () => {
    const customers = Array.from({ length: 40 }, (_item, index) =>
      buildPay('10-01 11-02', { merchant: `Customer ${index}`, amount: '40.00' }),
    );

    expect(findSalary(...customers, buildPay('10-23 11-25')).payer).toBe('Northwind');
  });

  it('finds an employer that is also a known shop', () => {
    expect(
      findSalary(buildPay('09-25 10-23 11-25', { merchant: 'Tesco', categoryId: 'groceries' }))
        .payer,
    ).toBe('Tesco');
  });

  it('compares payers by their pay over the same time', () => {
    const salary = findSalary(
      buildPay('10-23 10-30 11-06 11-13 11-20', { amount: '600.00' }),
      buildPay('10-05 11-05', { merchant: 'Tenant', amount: '900.00' }),
    );

    expect(salary.payer).toBe('Northwind');
  });

  it('prefers the payer that the user put in Salary', () => {
    const chosenPay = buildPay('10-20 11-20', {
      merchant: 'Contoso',
      amount: '500.00',
      categoryId: 'salary',
      categorySource: 'rule',
    });

    expect(findSalary(buildPay('10-23 11-25'), chosenPay).payer).toBe('Contoso');
  });

  it('follows a move to an employer that pays less', () => {
    expect(
      findSalary(
        buildPay('07-24 08-25 09-25'),
        buildPay('10-28 11-27', { merchant: 'Contoso', amount: '2000.00' }),
      ).payer,
    ).toBe('Contoso');
  });

  it("keeps the earlier employer's pay as salary", () => {
    const rows = [...buildPay('08-25 09-25'), ...buildPay('10-28 11-27', { merchant: 'Contoso' })];

    expect(detectSalary(buildHousehold(rows)).transactions).toHaveLength(4);
  });

  it("follows a new employer's first labelled payment after a missed payday", () => {
    const salary = findSalary(
      buildPay('09-25 10-23'),
      buildPay('11-27', { merchant: 'Contoso', categoryId: 'salary' }),
    );

    expect(salary).toMatchObject({ payer: 'Contoso', cadence: 'monthly', lastDate: '2026-11-27' });
  });

  it('does not promote a small allowance when the salary stops', () => {
    const allowance = buildPay('08-03 09-03 10-05 11-03', {
      merchant: 'Allowance',
      amount: '100.00',
    });

    expect(findSalary(buildPay('06-25 07-24 08-25'), allowance).payer).toBe('Northwind');
  });
});
