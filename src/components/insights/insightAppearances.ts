import type { Tone } from '@/constants/theme';
import type { SubscriptionAlert } from '@/domain/insights/homeHighlights';
import type { IconName } from '@/types/icons';

export const INSIGHT_APPEARANCES: Record<
  SubscriptionAlert['kind'],
  { icon: IconName; tone: Tone }
> = {
  duplicate_subscription: { icon: 'copy', tone: 'error' },
  price_increase: { icon: 'trending-up', tone: 'warning' },
  charge_after_cancellation: { icon: 'alert-circle', tone: 'error' },
  upcoming_renewal: { icon: 'calendar', tone: 'primary' },
  duplicate_charge: { icon: 'receipt', tone: 'error' },
  fees_and_interest: { icon: 'card', tone: 'error' },
  frequent_small_spend: { icon: 'water', tone: 'warning' },
  category_increase: { icon: 'stats-chart', tone: 'warning' },
  statement_gap: { icon: 'document-text', tone: 'primary' },
  unused: { icon: 'moon', tone: 'warning' },
  usage_question: { icon: 'help', tone: 'primary' },
};
