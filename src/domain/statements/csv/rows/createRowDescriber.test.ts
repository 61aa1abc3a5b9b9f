import { parseCsv } from '@test/support/parseCsv';

const HEADER = 'Date,Description,Amount';
const ROWS = ['16/03/2026,Alder,-4.50', '17/03/2026,Birch,-9.00'];

describe('descriptions', () => {
  it('joins the payee and the memo', async () => {
    const { rows } = await parseCsv([
      'Date,Memo,Payee,Amount',
      '16/03/2026,Invoice   41,Alder,-4.50',
    ]);

    expect(rows[0]).toMatchObject({ description: 'Alder Invoice 41', payee: 'Alder' });
  });

  it('does not repeat a payee that the memo contains', async () => {
    const { descriptions } = await parseCsv([
      'Date,Payee,Memo,Amount',
      '16/03/2026,Alder,ALDER LEEDS,-4.50',
    ]);

    expect(descriptions).toEqual(['ALDER LEEDS']);
  });

  it('names the recipient of an outflow and the sender of an inflow', async () => {
    const { descriptions } = await parseCsv([
      'Date,Sender,Recipient,Amount',
      '16/03/2026,A CUSTOMER,Alder,-4.50',
      '17/03/2026,Birch,A CUSTOMER,9.00',
    ]);

    expect(descriptions).toEqual(['Alder', 'Birch']);
  });

  it('falls back to the transaction type', async () => {
    const { descriptions } = await parseCsv([
      `${HEADER},Type`,
      '16/03/2026,Alder,-4.50,Card',
      '17/03/2026,,-9.00,Monthly fee',
    ]);

    expect(descriptions).toEqual(['Alder', 'Monthly fee']);
  });

  it('keeps the transaction type apart from the description', async () => {
    const { rows } = await parseCsv([
      `${HEADER},Category,Type`,
      '16/03/2026,Holiday,-50.00,General,Pot transfer',
    ]);

    expect(rows[0]).toMatchObject({ description: 'Holiday', typeLabel: 'Pot transfer' });
  });

  it('continues on an undated row', async () => {
    const { descriptions } = await parseCsv([HEADER, ROWS[0], ',Books of Leeds', ROWS[1]]);

    expect(descriptions).toEqual(['Alder Books of Leeds', 'Birch']);
  });

  it('is rejoined after an unquoted comma', async () => {
    const { rows } = await parseCsv([
      'Date,Description,Debit,Credit',
      '16/03/2026,Alder,4.50,',
      '17/03/2026,Birch, Leeds,9.00,',
    ]);

    expect(rows[1]).toMatchObject({ description: 'Birch, Leeds', amount: '-9.00' });
  });
});

it('names the other party of a payment request', async () => {
  const { rows } = await parseCsv(
    [
      'ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Funding Source,Destination',
      '1,2026-03-16T09:00:00,Charge,Complete,Taxi,A FRIEND,A CUSTOMER,- $4.50,,,',
      '2,2026-03-17T09:00:00,Charge,Complete,Rent,A CUSTOMER,A TENANT,+ $9.00,,,',
    ],
    { bankId: 'venmo' },
  );

  expect(rows.map(({ payee }) => payee)).toEqual(['A FRIEND', 'A TENANT']);
});
