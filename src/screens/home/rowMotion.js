import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

// Adding a row with its section heading pushes two cells out of view.
const MAX_INDEX_SHIFT = 2;

/** The `{ startIndex, endIndex }` of the cells that animate, or null. */
export const RowMotionContext = createContext(null);

/** A list cell that slides to its new position only after a data change; a cell recycled by scrolling must not. */
export function AnimatedCell(props) {
  const range = useContext(RowMotionContext);
  const isAnimated = range !== null && props.index >= range.startIndex && props.index <= range.endIndex;
  return <Animated.View {...props} layout={isAnimated ? ROW_TRANSITION : undefined} />;
}

/** Returns the value of `RowMotionContext`, and `startRowMotion` to call just before the list's data changes. */
export function useRowMotion(listRef) {
  const [animatedRange, setAnimatedRange] = useState(null);

  useEffect(() => {
    if (!animatedRange) return undefined;
    const timeoutId = setTimeout(() => setAnimatedRange(null), MOTION_DURATION_MS * 2);
    return () => clearTimeout(timeoutId);
  }, [animatedRange]);

  const startRowMotion = useCallback(() => {
    if (!listRef.current) return;
    listRef.current.prepareForLayoutAnimationRender();
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    setAnimatedRange({ startIndex: startIndex - MAX_INDEX_SHIFT, endIndex: endIndex + MAX_INDEX_SHIFT });
  }, [listRef]);

  return { animatedRange, startRowMotion };
}
