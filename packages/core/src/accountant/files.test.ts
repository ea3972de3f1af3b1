import { afterEach, expect, test, vi } from 'vitest';
import { columnSum, FIGURE_COLUMNS, randomDebts, readCsv } from '../../test/debtBooks';
import { recountDebts, scaled } from '../../test/recountDebts';
import { exported, playMonthEnd, testMill } from '../../test/testMill';
import * as core from '..';

afterEach(() => vi.unstubAllEnvs());

async function piecesOf(writeCsv, { books }, name) {
  const pieces = [];
  await writeCsv(books, core.parseSpan(name), (piece) => void pieces.push(piece));
  return pieces;
}

const entriesText = async (phone, name) => (await piecesOf(core.writeEntriesCsv, phone, name)).join('');
const balancesText = async (phone, name) => (await piecesOf(core.writeBalancesCsv, phone, name)).join('');
const withoutIds = (text) => text.replace(/[\da-f-]{36}/g, 'ID').split('\r\n');

test('a month end, a day at a time', async () => {
  const mill = await testMill();
  await playMonthEnd(mill);
  expect(await piecesOf(core.writeEntriesCsv, mill.owner, '2025-26')).toHaveLength(4);
  expect(withoutIds(await entriesText(mill.owner, '2025-26'))).toEqual([
    '\ufeffDate,Time,Type,Customer,Village,Wheat kg,Rate,Extra,Charge,Payment,Expense,Method,Category,' +
      'Rounded off,Written off,Paper book,Flour out kg,Note,Entered by,Customer id',
    '2026-01-30,10:00,Job,Ramu,Kheda,40.000,2.500,10.00,110.00,,,,,,,,,,Hari,ID',
    '2026-01-30,10:00,Flour out,Ramu,Kheda,,,,,,,,,,,,20.000,,Hari,ID',
    '2026-01-30,10:00,Payment,Ramu,Kheda,,,,,60.00,,Cash,,,,,,,Hari,ID',
    '2026-01-31,11:00,Job,Sita,Pali,20.000,2.500,0.00,50.00,,,,,,,,,,Hari,ID',
    '2026-01-31,11:00,Payment,Sita,Pali,,,,,200.00,,Cash,,,,,,,Hari,ID',
    '2026-01-31,12:00,Cancelled job,Mohan,,,,,,,,,,,,,,,Hari,ID',
    '2026-01-31,12:00,Payment,Mohan,,,,,,25.00,,Cash,,,,,,,Hari,ID',
    '2026-01-31,18:00,Expense,,,,,,,,75.00,Cash,Repair,,,,,,Hari,',
    '2026-01-31,18:30,Expense,,,,,,,,500.00,UPI,Electricity,,,,,,Hari,',
    '2026-02-01,00:10,Flour out,Ramu,Kheda,,,,,,,,,,,,18.800,,Hari,ID',
    '2026-02-01,00:10,Payment,Ramu,Kheda,,,,,50.00,,UPI,,,,,,,Hari,ID',
    '2026-02-01,00:10,Refund,Mohan,,,,,,-25.00,,Cash,,,,,,,Hari,ID',
    '',
  ]);
  expect(withoutIds(await balancesText(mill.owner, '2026-01'))).toEqual([
    '\ufeffCustomer,Village,Phone,Balance,Owes,Advance,Customer id',
    'Sita,Pali,,-150.00,,150.00,ID',
    'Ramu,Kheda,,50.00,50.00,,ID',
    'Mohan,,,-25.00,,25.00,ID',
    '',
  ]);
  expect(readCsv(await entriesText(mill.owner, '2026-2027'))).toEqual([]);
});

test('what users typed stays text', async () => {
  const { owner } = await testMill();
  const ramu = await owner.customer('=1+1', { village: '@Pali', phone: '+91 98765 43210' });
  const marked = ['=1+1', '=1+1\nmore', '+1', '-2+3', '＝1+1', '007', '12/3', '1e5', '50%', '3 Mar', 'March 3', 'true'];
  const plain = ['सुनीता शर्मा', 'He said "no", twice\nand left', '2 bags', 'March', '5 marbles', 'a;=1+1', 'a\t=1+1'];
  for (const note of [...marked, ...plain]) await owner.pay(ramu, 1, { note });
  // Commands trim a note, but a backup or another phone may bring any text.
  const padded = await owner.pay(ramu, 1);
  await owner.books.database.write((sql) =>
    sql.run('UPDATE payments SET note = ? WHERE id = ?', [' \t\n=1+1', padded]),
  );

  const text = await entriesText(owner, '2026-01-30');
  const notes = readCsv(text).map((row) => row.Note);
  expect(notes.sort()).toEqual([...[...marked, ' \t\n=1+1'].map((note) => `'${note}`), ...plain].sort());
  for (const note of ['a;=1+1', 'a\t=1+1']) expect(text).toContain(`,"${note}",`);
  expect(readCsv(text)[0]).toMatchObject({ Customer: "'=1+1", Village: "'@Pali" });
  expect(readCsv(await balancesText(owner, '2026-01'))).toMatchObject([
    { Customer: "'=1+1", Village: "'@Pali", Phone: "'+91 98765 43210", Balance: '-20.00' },
  ]);
});

test('no date or time is made up for a paper-book balance or an entry that was dated by hand', async () => {
  const { owner } = await testMill();
  const ramu = await owner.customer('Ramu');
  await owner.adjust(ramu, 'opening', 340);
  await owner.pay(ramu, 40, { day: '2026-01-05' });
  expect(readCsv(await entriesText(owner, '2026-01'))).toMatchObject([{ Date: '2026-01-05', Time: '' }]);
  expect(readCsv(await entriesText(owner, '1970-01'))).toMatchObject([{ Date: 'Before the app', Time: '' }]);
  expect(readCsv(await balancesText(owner, '2026-01'))).toMatchObject([{ Owes: '300.00' }]);
});

test('staff get neither file', async () => {
  const { staff } = await testMill();
  for (const read of [entriesText, balancesText])
    await expect(read(staff, '2026-01')).rejects.toMatchObject({ problem: { code: 'owner_only' } });
});

test('a year runs from April to March', () => {
  const ends = (span) => span && [span.name, span.days[0], span.days.at(-1), span.days.length];
  expect(ends(core.spanAround('2024-03-31', 'year'))).toEqual(['2023-2024', '2023-04-01', '2024-03-31', 366]);
  expect(ends(core.spanAround('2024-04-01', 'year'))).toEqual(['2024-2025', '2024-04-01', '2025-03-31', 365]);
  expect(ends(core.parseSpan('1999-00'))).toEqual(['1999-2000', '1999-04-01', '2000-03-31', 366]);
  expect(ends(core.parseSpan('2011-12'))).toEqual(['2011-12', '2011-12-01', '2011-12-31', 31]);
  for (const text of ['2026', '2026-13', '2026-2028', '2026-02-30', '']) expect(core.parseSpan(text)).toBeUndefined();
});

test.each([
  [11, 'Asia/Kolkata'],
  [12, 'America/Santiago'],
  [13, 'Pacific/Chatham'],
])('history %i in %s: the columns add up to the recount and to the summary', async (seed, zone) => {
  vi.stubEnv('TZ', zone);
  const { owner, today } = await randomDebts(seed);
  const recounted = recountDebts(JSON.parse(await exported(owner.books)), zone);
  for (const name of ['2025-26', '2026-27', '2026-01', '2026-04', '2026-07', '2026-01-10', today]) {
    const { unit, days } = core.parseSpan(name);
    const [entries, balances] = [readCsv(await entriesText(owner, name)), readCsv(await balancesText(owner, name))];
    expect(entries).toHaveLength(recounted.rows(days[0], days.at(-1)));
    for (const column of FIGURE_COLUMNS)
      expect(columnSum(entries, column), column).toBe(recounted.column(column, days[0], days.at(-1)));
    expect(Object.fromEntries(balances.map((row) => [row['Customer id'], scaled(row.Balance, 2)]))).toEqual(
      recounted.balances(days.at(-1)),
    );
    if (unit === 'year') continue;

    expect(await owner.summary(name)).toMatchObject({
      wheatGrams: columnSum(entries, 'Wheat kg'),
      flourDeliveredGrams: columnSum(entries, 'Flour out kg'),
      chargesPaise: columnSum(entries, 'Charge'),
      paymentsPaise: columnSum(entries, 'Payment'),
      expensesPaise: columnSum(entries, 'Expense'),
      roundedOffPaise: columnSum(entries, 'Rounded off'),
      writtenOffPaise: columnSum(entries, 'Written off'),
      broughtForwardPaise: columnSum(entries, 'Paper book'),
      dues: {
        closingPaise: columnSum(balances, 'Balance'),
        owedPaise: columnSum(balances, 'Owes'),
        advancePaise: columnSum(balances, 'Advance'),
      },
    });
  }
});
