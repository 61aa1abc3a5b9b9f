import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

/** Less than a scroll view's own threshold of 8 to 10 points, so the drag is claimed first. */
const ACTIVATION_OFFSET_X = 5;
const FAILURE_OFFSET_Y = 8;
const LONG_PRESS_DURATION_MS = 200;

/** Reports the position of a tap, a long press or a horizontal drag. A vertical drag still scrolls. */
export function createScrubGesture(
  onScrub: (x: number) => void,
  onRelease: () => void,
): ComposedGesture {
  function createPan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => onScrub(x))
      .onUpdate(({ x }) => onScrub(x))
      .onEnd(() => onRelease());
  }

  const drag = createPan()
    .withTestId('scrub')
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y]);
  const longPress = createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FAILURE_OFFSET_Y)
    .onStart(({ x }) => onScrub(x))
    .onEnd(() => onRelease());
  return Gesture.Race(drag, longPress, tap);
}
