/** 40% opacity, as the alpha byte of a hex colour. */
const FADED_ALPHA = '66';

export function fadeColor(hexColor: string): string {
  return hexColor + FADED_ALPHA;
}
