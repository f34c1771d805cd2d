import { useRef } from 'react';

const SECTIONS_BY_FIELD = { lentOn: 'dates', dueOn: 'dates', note: 'note' };

/** Scrolls to the first section with an error. Fields without a section are at the top of the form. */
export function useErrorScroll() {
  const scrollRef = useRef(null);
  const offsetsBySectionRef = useRef({});

  function recordSectionLayout(section, event) {
    offsetsBySectionRef.current[section] = event.nativeEvent.layout.y;
  }

  function scrollToFirstError(errors) {
    const offsets = Object.keys(errors).map((field) => offsetsBySectionRef.current[SECTIONS_BY_FIELD[field]] ?? 0);
    scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
  }

  return { scrollRef, recordSectionLayout, scrollToFirstError };
}
