import { calculateEmergencyFund } from '@/domain/net-worth/calculateEmergencyFund';
import type { Decimal } from '@/utils/money';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getRangeOfMonths, type FactContext } from '../facts/factContext';
import { linkToSelection } from '../facts/figures';
import { buildMissingRateAnswer, buildNotice } from '../facts/missingData';
import { selectAll } from '../facts/selection';

/** The low end of the usual guideline of three to six months. */
const HEALTHY_FUND_MONTHS = 3;

export function formatFundMonths(fundMonths: Decimal): string {
  return `${fundMonths.toFixed(1)} months`;
}

export function buildEmergencyFundAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, formatAmount } = context;
  const { liquidCash, averageSpend, fundMonths, unavailableReason, missingCurrencies } =
    calculateEmergencyFund(snapshot);
  if (unavailableReason === 'missing-rate') {
    return buildMissingRateAnswer(missingCurrencies);
  }
  if (!liquidCash) {
    const message =
      'Add your current and savings accounts in Net Worth, and I can work out how many months they would cover.';
    return {
      ...buildNotice('No cash accounts yet', 'in Net Worth', message),
      action: 'add-net-worth',
    };
  }
  if (!fundMonths || !averageSpend) {
    const message =
      'Import a whole month of spending, and I can work out how long that would last.';
    return {
      ...buildNotice(`${formatAmount(liquidCash)} in cash`, 'with no spending to compare', message),
      action: 'import',
    };
  }
  const monthsText = formatFundMonths(fundMonths);
  const spendLink = linkToSelection(
    context,
    selectAll('spend', getRangeOfMonths(context, averageSpend.months)),
  );
  return {
    headline: {
      title: `${monthsText} of spending`,
      detail: `covered by ${formatAmount(liquidCash)} in cash`,
      tone: fundMonths.lessThan(HEALTHY_FUND_MONTHS) ? 'warning' : 'success',
    },
    sentences: [
      `You have ${formatAmount(liquidCash)} in cash savings and spend ${formatAmount(averageSpend.amount)} a month on average, so it would last ${monthsText}.`,
      'A common rule of thumb is three to six months.',
    ],
    figures: [
      { label: 'Cash savings', value: formatAmount(liquidCash), link: { screen: 'net-worth' } },
      {
        label: 'Average monthly spending',
        value: formatAmount(averageSpend.amount),
        link: spendLink,
      },
      { label: 'Emergency fund', value: monthsText, isTotal: true },
    ],
    caveats: listRateCaveats(missingCurrencies),
  };
}
