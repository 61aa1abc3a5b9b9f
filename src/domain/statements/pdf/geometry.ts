import type { LinePosition, Span, TextSpan, Token, Word } from './types';

/** Negative when the spans are apart, by that distance. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function getCenter({ left, right }: Span): number {
  return (left + right) / 2;
}

/** Returns the distance between two baselines in font sizes, or infinity across a page break. */
export function measurePitch(upper: LinePosition, lower: LinePosition): number {
  return upper.pageIndex === lower.pageIndex
    ? (lower.y - upper.y) / Math.max(upper.height, lower.height)
    : Infinity;
}

export function findLargestOverlap<Item extends Span>(
  items: readonly Item[],
  span: Span,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestOverlap = 0;
  items.forEach((item) => {
    const overlap = measureOverlap(item, span);
    if (overlap > bestOverlap) {
      bestItem = item;
      bestOverlap = overlap;
    }
  });
  return bestItem;
}

export function joinTexts(items: readonly { text: string }[], separator = ' '): string {
  return items.map(({ text }) => text).join(separator);
}

export function mergeSpans(spans: readonly TextSpan[]): TextSpan {
  return {
    text: joinTexts(spans),
    left: spans.reduce((left, span) => Math.min(left, span.left), Infinity),
    right: spans.reduce((right, span) => Math.max(right, span.right), -Infinity),
  };
}

export function isWholeCell({ startsCell, endsCell }: Token): boolean {
  return startsCell && endsCell;
}

export function splitCells<Item extends Word>(words: readonly Item[]): Item[][] {
  const cells: Item[][] = [];
  words.forEach((word) => {
    const cell = cells[cells.length - 1];
    if (cell && !word.startsCell) {
      cell.push(word);
    } else {
      cells.push([word]);
    }
  });
  return cells;
}

export interface Cluster<Item> extends Span {
  items: Item[];
}

/** Groups the items that overlap horizontally, from left to right. */
export function clusterSpans<Item extends Span>(items: readonly Item[]): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of [...items].sort((first, second) => first.left - second.left)) {
    const cluster = clusters[clusters.length - 1];
    if (cluster && item.left < cluster.right) {
      cluster.items.push(item);
      cluster.right = Math.max(cluster.right, item.right);
    } else {
      clusters.push({ left: item.left, right: item.right, items: [item] });
    }
  }
  return clusters;
}
