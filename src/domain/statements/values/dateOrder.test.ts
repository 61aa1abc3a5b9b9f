import { buildLocale } from '@test/support/parseCsv';
import { getLocaleDateOrder, resolveDateOrder } from './dateOrder';
import { parseDateText } from './dateText';

function resolveOrder(texts, sources = {}) {
  return resolveDateOrder(texts.map(parseDateText), {
    localeOrder: 'day-first',
    referenceDate: '2026-12-31',
    ...sources,
  });
}

it('prefers a date that exists in one order only to the profile', () => {
  expect(resolveOrder(['03/04/2026', '03/14/2026'], { profileOrder: 'day-first' })).toEqual({
    order: 'month-first',
    isAmbiguous: false,
    dateReading: null,
  });
});

it('prefers the profile to the locale', () => {
  expect(resolveOrder(['03/04/2026'], { profileOrder: 'month-first' })).toMatchObject({
    order: 'month-first',
    isAmbiguous: false,
  });
});

it('prefers the override to the profile', () => {
  const { order } = resolveOrder(['03/04/2026'], {
    overrideOrder: 'month-first',
    profileOrder: 'day-first',
  });

  expect(order).toBe('month-first');
});

it('ignores an override in which a date does not exist', () => {
  expect(resolveOrder(['25/11/2026'], { overrideOrder: 'month-first' }).order).toBe('day-first');
});

it('reports the reading when only the locale decides', () => {
  expect(resolveOrder(['03/04/2026'])).toEqual({
    order: 'day-first',
    isAmbiguous: true,
    dateReading: { order: 'day-first', sampleText: '03/04/2026', sampleDate: '2026-04-03' },
  });
});

it('uses dates outside the date column as evidence', () => {
  expect(resolveOrder(['03/04/2026'], { otherDates: [parseDateText('03/31/2026')] }).order).toBe(
    'month-first',
  );
});

it('confirms the locale by irregular days in one month', () => {
  expect(resolveOrder(['01/04/2026', '02/04/2026', '07/04/2026']).isAmbiguous).toBe(false);
});

it('keeps the locale for a payment on the first of each month', () => {
  const texts = [1, 2, 3, 4, 5, 6].map((month) => `01/0${month}/2026`);

  expect(resolveOrder(texts)).toMatchObject({ order: 'day-first', isAmbiguous: true });
});

it('overrules the locale, as ambiguous, when many dates fall in one month', () => {
  const texts = [1, 2, 5, 6, 9].map((day) => `04/0${day}/2026`);

  expect(resolveOrder(texts)).toMatchObject({ order: 'month-first', isAmbiguous: true });
});

it('confirms the locale when the other order gives a future date', () => {
  expect(resolveOrder(['11/02/2026'], { referenceDate: '2026-03-01' }).isAmbiguous).toBe(false);
});

it('reads dates with dots as day first', () => {
  expect(resolveOrder(['03.04.2026'], { localeOrder: 'month-first' }).order).toBe('day-first');
});

it.each([
  ['en-US', 'month-first'],
  ['en-GB', 'day-first'],
  ['fr-CA', 'day-first'],
])('gives locale %s the order %s', (languageTag, expected) => {
  expect(getLocaleDateOrder(buildLocale(languageTag))).toBe(expected);
});
