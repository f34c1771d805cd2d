import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

export const RowMotionContext = createContext(false);

/** A list cell that slides to its new position only after a data change; a cell recycled by scrolling must not. */
export function AnimatedCell(props) {
  return <Animated.View {...props} layout={useContext(RowMotionContext) ? ROW_TRANSITION : undefined} />;
}

/** Returns the value of `RowMotionContext`, and `startRowMotion` to call just before the list's data changes. */
export function useRowMotion(listRef) {
  const [isRowMotionActive, setIsRowMotionActive] = useState(false);

  useEffect(() => {
    if (!isRowMotionActive) return undefined;
    const timeoutId = setTimeout(() => setIsRowMotionActive(false), MOTION_DURATION_MS * 2);
    return () => clearTimeout(timeoutId);
  }, [isRowMotionActive]);

  const startRowMotion = useCallback(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    setIsRowMotionActive(true);
  }, [listRef]);

  return { isRowMotionActive, startRowMotion };
}
