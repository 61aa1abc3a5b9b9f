import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import { formatPercent } from '@/utils/formatMoney';
import type { Decimal } from '@/utils/money';

const MIN_NOTABLE_CHANGE = 0.02;

/** From this increase upwards, a multiple is easier to read than a percentage. */
const MIN_MULTIPLE_CHANGE = 4;

function isNotable(change: Decimal | null): change is Decimal {
  return change !== null && change.abs().gte(MIN_NOTABLE_CHANGE);
}

/** Returns the badge's meaning for screen readers, or null when there is no badge. */
export function describeChange(change: Decimal | null): string | null {
  if (!isNotable(change)) {
    return null;
  }
  return `${change.isNegative() ? 'down' : 'up'} ${formatPercent(change.abs())} on the month before`;
}

export function ChangeBadge({ change }: { change: Decimal | null }): ReactNode {
  if (!isNotable(change)) {
    return null;
  }
  if (change.isNegative()) {
    return <Badge tone="success" label={`↓ ${formatPercent(change.abs())}`} />;
  }
  const sizeText = change.gte(MIN_MULTIPLE_CHANGE)
    ? `${change.plus(1).toFixed(0)}×`
    : formatPercent(change);
  return <Badge tone="warning" label={`↑ ${sizeText}`} />;
}
