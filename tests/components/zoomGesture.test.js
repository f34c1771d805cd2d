import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Animated, { getAnimatedStyle } from 'react-native-reanimated';
import { useZoomGesture } from '../../src/screens/photoViewer/useZoomGesture';

// The image fits the frame at 400 × 300.
const SIZES = { frame: { width: 400, height: 600 }, image: { width: 2000, height: 1500 } };

function ZoomableView() {
  const [isZoomed, setIsZoomed] = useState(false);
  const { gesture, zoomStyle } = useZoomGesture({ ...SIZES, isZoomed, onZoomChange: setIsZoomed });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID="image" style={zoomStyle} />
    </GestureDetector>
  );
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function pinch(scale, focus = { focalX: 200, focalY: 300 }) {
  return performGesture(
    'pinch',
    [1, 1, scale].map((value) => ({ ...focus, scale: value })),
  );
}

function doubleTap(point) {
  return performGesture(
    'doubleTap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state })),
  );
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('image')).transform);
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<ZoomableView />, { wrapper: GestureHandlerRootView });
});

afterEach(() => jest.useRealTimers());

test('keeps the pinched point in place', async () => {
  await pinch(2, { focalX: 300, focalY: 300 });

  expect(getTransform()).toMatchObject({ scale: 2, translateX: -100 });
});

test.each([
  [0.2, 1],
  [20, 6],
])('limits a pinch by %d to scale %d', async (pinchScale, expectedScale) => {
  await pinch(pinchScale);

  expect(getTransform()).toMatchObject({ scale: expectedScale });
});

test('stops a pan at the edges of the image', async () => {
  await pinch(3);

  await performGesture(
    'pan',
    [0, 0, 900].map((distance) => ({ translationX: distance, translationY: -distance })),
  );

  expect(getTransform()).toEqual({ scale: 3, translateX: expect.closeTo(400), translateY: expect.closeTo(-150) });
});

test('zooms in on a double tap', async () => {
  await doubleTap({ x: 100, y: 300 });

  expect(getTransform()).toMatchObject({ scale: 2.5, translateX: 150 });
});

test('fits the image again on a double tap while zoomed', async () => {
  await pinch(3);

  await doubleTap({ x: 100, y: 300 });

  expect(getTransform()).toMatchObject({ scale: 1 });
});
