import type { PreparationStatus } from '@/hooks/useImportPreparation';
import type { ImportProgress, ImportStep } from '@/services/import/importProgress';
import type { IconName } from '@/types/icons';
import { formatCount, groupDigits } from '@/utils/text';

export interface StepDescription {
  title: string;
  icon: IconName;
  state: 'done' | 'active' | 'waiting';
  detail?: string;
}

const ROWS = [
  { title: 'Reading', icon: 'document-outline' },
  { title: 'Detecting bank', icon: 'business-outline' },
  { title: 'Parsing rows', icon: 'list-outline' },
  { title: 'Categorising', icon: 'pricetag-outline' },
] as const;

/** Each step's row, and its part of the progress bar. */
const STEPS: Record<ImportStep, { rowIndex: number; startPercent: number; endPercent: number }> = {
  reading: { rowIndex: 0, startPercent: 4, endPercent: 35 },
  detecting: { rowIndex: 1, startPercent: 35, endPercent: 40 },
  parsing: { rowIndex: 2, startPercent: 40, endPercent: 65 },
  categorizing: { rowIndex: 3, startPercent: 65, endPercent: 88 },
  'asking-model': { rowIndex: 3, startPercent: 88, endPercent: 100 },
};

export function calculatePercentDone({ step, doneCount, totalCount }: ImportProgress): number {
  const { startPercent, endPercent } = STEPS[step];
  const stepRatio = totalCount ? Math.min(1, doneCount / totalCount) : 0;
  return Math.round(startPercent + (endPercent - startPercent) * stepRatio);
}

function describeProgress({ step, doneCount, totalCount }: ImportProgress): string | undefined {
  const doneText = groupDigits(String(doneCount));
  if (step === 'asking-model') {
    return `On-device AI: ${doneText} of ${formatCount(totalCount ?? 0, 'new merchant')}`;
  }
  if (step === 'detecting' || doneCount === 0) {
    return undefined;
  }
  return step === 'reading' && totalCount !== null
    ? `Page ${doneText} of ${totalCount}`
    : `${doneText} so far`;
}

function describeResults({ draft, rowCount }: PreparationStatus): string[] {
  if (!draft) {
    return [];
  }
  const { format, content } = draft.source;
  return [
    format === 'pdf'
      ? formatCount(content.pageCount, 'page')
      : formatCount(content.rowCount, 'line'),
    draft.bankProfile?.displayName ?? 'Not named in the file',
    formatCount(rowCount ?? 0, 'row'),
  ];
}

export function describeSteps(status: PreparationStatus): StepDescription[] {
  const activeIndex = STEPS[status.progress.step].rowIndex;
  const results = describeResults(status);
  return ROWS.map((row, index) => {
    if (index < activeIndex) {
      return { ...row, state: 'done', detail: results[index] };
    }
    return index === activeIndex
      ? { ...row, state: 'active', detail: describeProgress(status.progress) }
      : { ...row, state: 'waiting' };
  });
}
