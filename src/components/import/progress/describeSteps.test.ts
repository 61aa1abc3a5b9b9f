import { calculatePercentDone, describeSteps } from './describeSteps';

const PDF_DRAFT = {
  source: { format: 'pdf', content: { pageCount: 4 } },
  bankProfile: { displayName: 'Monzo' },
};

it('shows the results of the finished steps and the count of the active one', () => {
  const progress = { step: 'parsing', doneCount: 1250, totalCount: null };

  const steps = describeSteps({ progress, draft: PDF_DRAFT, rowCount: null });

  expect(steps.map(({ detail }) => detail)).toEqual([
    '4 pages',
    'Monzo',
    '1,250 so far',
    undefined,
  ]);
});

it('counts the pages while a PDF is read', () => {
  const progress = { step: 'reading', doneCount: 2, totalCount: 4 };

  expect(describeSteps({ progress, draft: null, rowCount: null })[0].detail).toBe('Page 2 of 4');
});

it('starts a step at the percentage where the previous one ends', () => {
  expect(calculatePercentDone({ step: 'categorizing', doneCount: 0, totalCount: 50 })).toBe(
    calculatePercentDone({ step: 'parsing', doneCount: 50, totalCount: 50 }),
  );
});
