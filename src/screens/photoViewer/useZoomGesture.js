import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../constants/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };
const TIMING = { duration: MOTION_DURATION_MS };

/** Limits a transform so that no edge of the image moves inside the frame. */
function clampTransform({ scale, x, y }, { frame, image }) {
  'worklet';
  const displayScale = Math.min(frame.width / image.width, frame.height / image.height) * scale;
  const maxX = Math.max(0, (image.width * displayScale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * displayScale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns `transform` at `targetScale`, keeping the pixel under `focus`, a point in the frame, in place. */
function scaleAroundPoint(transform, targetScale, focus, sizes) {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - sizes.frame.width / 2;
  const focusY = focus.y - sizes.frame.height / 2;
  const x = focusX - (focusX - transform.x) * ratio;
  const y = focusY - (focusY - transform.y) * ratio;
  return clampTransform({ scale, x, y }, sizes);
}

/**
 * Pinch, double tap and pan for an `image` fitted into a `frame`, both `{ width, height }`. Gestures report through
 * `onZoomChange`, and a change of `isZoomed` from outside zooms in on the centre or back out.
 */
export function useZoomGesture({ frame, image, isZoomed, onZoomChange }) {
  const transform = useSharedValue(FITTED_TRANSFORM);
  const sizes = { frame, image };

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(FITTED_TRANSFORM, TIMING));
    else if (transform.get().scale === 1) transform.set(withTiming({ scale: DOUBLE_TAP_SCALE, x: 0, y: 0 }, TIMING));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      transform.set(scaleAroundPoint(current, current.scale * scaleChange, { x: focalX, y: focalY }, sizes));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  // While the image fits, a drag belongs to the pager.
  const pan = Gesture.Pan()
    .withTestId('pan')
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, sizes));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const target = isZoomed
        ? FITTED_TRANSFORM
        : scaleAroundPoint(FITTED_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, sizes);
      transform.set(withTiming(target, TIMING, () => scheduleOnRN(onZoomChange, !isZoomed)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
