import { useState } from 'react';

// The advance width of a tabular digit of the bold font, in em.
const DIGIT_WIDTH_EM = 0.62;

/** Returns the largest `fontSize`, up to `maxFontSize`, at which `text` fits the view that receives `onLayout`. */
export function useFittedFontSize(text, maxFontSize) {
  const [width, setWidth] = useState(0);
  const fittedFontSize = width === 0 ? maxFontSize : Math.floor(width / (Math.max(text.length, 1) * DIGIT_WIDTH_EM));
  return {
    fontSize: Math.min(maxFontSize, fittedFontSize),
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
