import { createContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 8;

/** Holds `scrollIntoView(element)` for the descendants of a `SheetScrollView`, and null elsewhere. */
export const ScrollIntoViewContext = createContext(null);

/** Returns the offset nearest to `offset` at which a viewport of `viewportHeight` shows the most of an element. */
function getNearestOffset({ offset, viewportHeight, top, height }) {
  const topAlignedOffset = top - SCROLL_MARGIN;
  const bottomAlignedOffset = top + height + SCROLL_MARGIN - viewportHeight;
  const minOffset = Math.min(topAlignedOffset, bottomAlignedOffset);
  const maxOffset = Math.max(topAlignedOffset, bottomAlignedOffset);
  return Math.min(Math.max(offset, minOffset), maxOffset);
}

/**
 * The scrolling body of a sheet. The keyboard shrinks it after an input has taken focus, and iOS then leaves the input
 * where it is, so each change of height scrolls the focused input back into view.
 */
export default function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);
  const offsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  function scrollIntoView(element) {
    element?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = offsetRef.current;
      const nearestOffset = getNearestOffset({ offset, viewportHeight: viewportHeightRef.current, top, height });
      if (nearestOffset !== offset) scrollRef.current?.scrollTo({ y: nearestOffset, animated: false });
    });
  }

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollIntoView(focusedInputRef.current);
  }

  function handleScroll(event) {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  }

  function handleFocus(event) {
    focusedInputRef.current = event.target;
  }

  function handleBlur(event) {
    if (focusedInputRef.current === event.target) focusedInputRef.current = null;
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="sheetScrollView"
      keyboardShouldPersistTaps="handled"
      bounces={false}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-1" onFocus={handleFocus} onBlur={handleBlur}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
