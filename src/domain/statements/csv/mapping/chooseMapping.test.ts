import { parseCsv } from '@test/support/parseCsv';

describe('inference from headers', () => {
  it.each([
    'Booking date;Details;Money in;Money out',
    'Buchungstag;Verwendungszweck;Haben;Soll',
    "Date d'opération;Libellé;Crédit euros;Débit euros",
    'FECHA;CONCEPTO;ABONO;CARGO',
    'Data operazione;Descrizione;Entrate;Uscite',
    'Datum;Omschrijving;Bij;Af',
    'Data księgowania;Tytuł;Uznania;Obciążenia',
    'Dato;Forklaring;Innskudd;Uttak',
    'txnDate;transaction_remarks;Deposit Amt.;Withdrawal Amt.',
  ])('maps %s', async (header) => {
    const { columnMapping } = await parseCsv([
      header,
      '2026-03-16;Alder;4,50;',
      '2026-03-17;Birch;9,00;',
      '2026-03-18;Cedar;;2,00',
    ]);

    expect(columnMapping).toEqual({
      dateIndex: 0,
      descriptionIndexes: [1],
      creditIndex: 2,
      debitIndex: 3,
    });
  });

  it('prefers the transaction date to the value date', async () => {
    const { dates } = await parseCsv([
      'Value date,Transaction date,Details,Amount',
      '18/03/2026,16/03/2026,Alder,-4.50',
    ]);

    expect(dates).toEqual(['2026-03-16']);
  });

  it.each(['Original amount,Amount', 'Amount,Amount in GBP', 'Amount,Billing amount'])(
    "takes the amount in the account's currency from %s",
    async (headers) => {
      const { amounts } = await parseCsv([
        `Date,Details,${headers}`,
        '16/03/2026,Alder,-5.20,-4.50',
      ]);

      expect(amounts).toEqual(['-4.50']);
    },
  );

  it('reads a numeric Debit/Credit column as the amount', async () => {
    const { amounts } = await parseCsv([
      'Date,Details,Balance,Debit/Credit',
      '16/03/2026,Alder,-9.00,-4.50',
    ]);

    expect(amounts).toEqual(['-4.50']);
  });
});

describe('inference from values', () => {
  it('distinguishes the amount from a balance that precedes it', async () => {
    const { columnMapping } = await parseCsv([
      '16/03/2026,Alder,-14.50,-4.50',
      '17/03/2026,Birch,-23.50,-9.00',
      '18/03/2026,Cedar,-3.50,20.00',
    ]);

    expect(columnMapping).toMatchObject({ balanceIndex: 2, amountIndex: 3 });
  });

  it('distinguishes the debit column from the credit column by the balance', async () => {
    const statement = await parseCsv([
      '16/03/2026,Alder,4.50,,14.50',
      '17/03/2026,Birch,9.00,,23.50',
      '18/03/2026,Cedar,,20.00,3.50',
    ]);

    expect(statement).toMatchObject({ amounts: ['4.50', '9.00', '-20.00'], warnings: [] });
  });

  it('distinguishes the debit column from the credit column by the wording', async () => {
    const statement = await parseCsv(['16/03/2026,Salary,900.00,', '17/03/2026,Birch,,9.00']);

    expect(statement).toMatchObject({ amounts: ['900.00', '-9.00'], warnings: [] });
  });

  it('reads a card whose unnamed balance column rises with the debits', async () => {
    const statement = await parseCsv([
      '16/03/2026,Alder,4.50,,24.50',
      '17/03/2026,Birch,9.00,,33.50',
      '18/03/2026,PREAUTHORIZED PAYMENT,,20.00,13.50',
    ]);

    expect(statement).toMatchObject({
      amounts: ['-4.50', '-9.00', '20.00'],
      accountType: 'credit_card',
      closingBalance: '-13.50',
    });
  });

  it('reads a direct debit opposite the purchases as a card repayment', async () => {
    const { amounts } = await parseCsv([
      '16/03/2026,Alder,,4.50',
      '17/03/2026,Birch,,9.00',
      '18/03/2026,Payment by direct debit,-20.00,',
    ]);

    expect(amounts).toEqual(['-4.50', '-9.00', '20.00']);
  });

  it('reads many rows that raise an unnamed balance as purchases, with a warning', async () => {
    const statement = await parseCsv([
      '21/03/2026,Alder,1.00,,1.00',
      '22/03/2026,Birch,2.00,,3.00',
      '23/03/2026,Cedar,3.00,,6.00',
      '24/03/2026,Dune,4.00,,10.00',
      '25/03/2026,Elm,5.00,,15.00',
    ]);

    expect(statement).toMatchObject({
      amounts: ['-1.00', '-2.00', '-3.00', '-4.00', '-5.00'],
      warnings: ['unverified'],
    });
  });

  it('reads equal amounts that raise an unnamed balance as deposits', async () => {
    const { amounts } = await parseCsv(
      [1, 2, 3, 4, 5].map((month) => `21/0${month}/2026,Alder,50.00,,${month * 50}.00`),
    );

    expect(amounts).toEqual(Array(5).fill('50.00'));
  });

  it('warns when only the row counts distinguish the debit column from the credit column', async () => {
    const statement = await parseCsv([
      '16/03/2026,Alder,,4.50',
      '17/03/2026,Birch,,9.00',
      '18/03/2026,Cedar,20.00,',
    ]);

    expect(statement).toMatchObject({
      amounts: ['-4.50', '-9.00', '20.00'],
      warnings: ['unverified'],
    });
  });

  it('finds a credit column that is first used late in the file', async () => {
    const { amounts } = await parseCsv([
      ...Array(300).fill('16/03/2026,Alder,4.50,'),
      '17/03/2026,Salary,,900.00',
    ]);

    expect([amounts[0], amounts.at(-1)]).toEqual(['-4.50', '900.00']);
  });

  it('ignores a column of reference numbers', async () => {
    const { amounts } = await parseCsv([
      '16/03/2026,1041,Alder,-4.50',
      '17/03/2026,1042,Birch,-9.00',
    ]);

    expect(amounts).toEqual(['-4.50', '-9.00']);
  });

  it.each([
    ['dates', ['Name,Price', 'Alder,4.50']],
    ['amounts', ['Date,Event', '16/03/2026,Concert']],
  ])('rejects a table with no %s', async (_, lines) => {
    await expect(parseCsv(lines)).rejects.toMatchObject({ code: 'columns-not-found' });
  });
});

describe('bank layouts', () => {
  it("applies the chosen bank's sign convention to a generic header", async () => {
    const statement = await parseCsv(['Date,Description,Amount', '16/03/2026,Alder,4.50'], {
      bankId: 'american-express',
    });

    expect(statement).toMatchObject({
      amounts: ['-4.50'],
      accountType: 'credit_card',
      warnings: [],
    });
  });

  it('finds the columns of a layout after they are reordered', async () => {
    const { amounts } = await parseCsv(
      ['Amount,Account #,Card Member,Description,Date', '4.50,-01005,A CUSTOMER,Alder,16/03/2026'],
      { bankId: 'american-express' },
    );

    expect(amounts).toEqual(['-4.50']);
  });

  it("ignores the date order of another country's layout", async () => {
    const { dates } = await parseCsv(['Date,Description,Amount', '03/04/2026,Alder,4.50'], {
      bankId: 'american-express',
    });

    expect(dates).toEqual(['2026-04-03']);
  });

  it('falls back to inference when no layout of the bank fits', async () => {
    const { amounts } = await parseCsv(['Betrag;Datum;Text', '-4,50;16.03.2026;Alder'], {
      bankId: 'american-express',
    });

    expect(amounts).toEqual(['-4.50']);
  });
});

describe('user mappings', () => {
  const lines = ['Date,Description,Amount,Other', '16/03/2026,Alder,-4.50,-7.00'];

  it('overrides inference', async () => {
    const columnMapping = { dateIndex: 0, descriptionIndexes: [1], amountIndex: 3 };

    expect(await parseCsv(lines, { overrides: { columnMapping } })).toMatchObject({
      amounts: ['-7.00'],
      columnMapping,
    });
  });

  it.each([
    [
      'swaps the date and the description',
      { dateIndex: 1, descriptionIndexes: [0], amountIndex: 2 },
    ],
    ['is out of range', { dateIndex: 7, descriptionIndexes: [1], amountIndex: 9 }],
  ])('asks for another mapping when it %s', async (_, columnMapping) => {
    await expect(parseCsv(lines, { overrides: { columnMapping } })).rejects.toMatchObject({
      code: 'columns-not-found',
    });
  });
});

it('reads the first of two columns named Balance as the amount', async () => {
  const statement = await parseCsv([
    'Date,Description,Balance,Balance',
    '16/03/2026,Alder,-4.50,95.50',
    '17/03/2026,Birch,9.00,104.50',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '9.00'], closingBalance: '104.50' });
});
