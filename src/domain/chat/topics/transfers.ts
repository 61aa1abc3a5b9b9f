import uniq from 'lodash/uniq';
import { convertToHome, getHomeRate } from '@/domain/currency/convertToHome';
import { getAbsoluteAmount, isNegativeAmount, sumAmounts, ZERO } from '@/utils/money';
import { findRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';
import { listRateCaveats, listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { linkToRows } from '../facts/figures';
import { buildNotice, findMissingPeriodAnswer } from '../facts/missingData';
import { resolveSelection } from '../facts/resolveSelection';
import { listSubjectRows } from '../facts/selection';
import { quoteText } from '../text/quoting';

/** Adds up the transfers into the last account that the question names, or all outgoing ones. */
export function buildTransferAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, query } = context;
  const selection = { ...resolveSelection(context), subjects: query.subjects.slice(-1) };
  const [target] = selection.subjects;
  const rows = listSubjectRows(context, selection).filter(
    ({ categoryId, amount }) =>
      findRecord(snapshot.categories, categoryId)?.kind === 'transfer' &&
      isNegativeAmount(amount) === !target,
  );
  const targetText = target ? `into ${quoteText(target.name)}` : 'between your accounts';
  const { phrase } = context.describeRange(selection.range);
  if (rows.length === 0) {
    const message = 'Your statements show none in that period.';
    return (
      findMissingPeriodAnswer(context, selection.range) ??
      buildNotice(`No transfers ${targetText}`, phrase, message)
    );
  }
  const totalText = context.formatAmount(
    sumAmounts(
      rows.map(
        ({ amount, currency }) =>
          convertToHome(snapshot, getAbsoluteAmount(amount), currency) ?? ZERO,
      ),
    ),
  );
  const missingCurrencies = uniq(rows.map(({ currency }) => currency)).filter(
    (currency) => !getHomeRate(snapshot, currency),
  );
  return {
    headline: { title: `${totalText} moved ${targetText}`, detail: phrase, tone: 'primary' },
    sentences: [
      `You moved ${totalText} ${targetText} ${phrase}, in ${formatCount(rows.length, 'transfer')}.`,
      'Transfers between your own accounts count as neither spending nor income.',
    ],
    figures: [{ label: 'Transfers', value: totalText, isTotal: true, link: linkToRows(rows) }],
    caveats: uniq([
      ...listSelectionCaveats(context, selection),
      ...listRateCaveats(missingCurrencies),
    ]),
  };
}
