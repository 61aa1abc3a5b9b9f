import type { ReviewWarning } from '@/types/statementImport';

export const WARNING_WORDING: Record<ReviewWarning, { title: string; message: string }> = {
  'balance-mismatch': {
    title: "The rows don't add up",
    message:
      'Some may be missing or misread. Check them against your statement, or confirm anyway.',
  },
  'unreadable-rows': {
    title: "Some rows couldn't be read",
    message: 'Left out. Anything missing can be added by hand later.',
  },
  'ambiguous-date-order': {
    title: 'Check the dates',
    message: "The file doesn't say whether the day or the month comes first.",
  },
  'ambiguous-decimal-separator': {
    title: 'Check the amounts',
    message: "The file doesn't say whether its dots and commas mark decimals or thousands.",
  },
  unverified: {
    title: 'Check these rows',
    message: 'Nothing in the file confirms them. Make sure that money out has a minus sign.',
  },
  'conflicting-rows': {
    title: 'Is this the right account?',
    message: 'It already has different transactions for these dates. Tap to use a new account.',
  },
  'duplicate-account': {
    title: 'These rows are already in another account',
    message: 'They would count twice. If it is the same account, tap to import into it.',
  },
  'ambiguous-currency': {
    title: 'Check the currency',
    message: "Several currencies use this file's symbol. Tap to change it.",
  },
  'currency-mismatch': {
    title: 'The file is in another currency',
    message: "Its amounts won't be converted. Pick or create an account in the same currency.",
  },
};
