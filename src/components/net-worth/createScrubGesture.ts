import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

/** Less than a scroll view's own threshold of 8 to 10 points, so the drag is claimed first. */
const ACTIVATION_OFFSET_X = 5;
const FAILURE_OFFSET_Y = 8;

/** Reports the position of a tap or a horizontal drag. A vertical drag still scrolls the screen. */
export function createScrubGesture(
  onScrub: (x: number) => void,
  onRelease: () => void,
): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x))
    .onEnd(() => onRelease());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FAILURE_OFFSET_Y)
    .onStart(({ x }) => onScrub(x))
    .onEnd(() => onRelease());
  return Gesture.Race(drag, tap);
}
