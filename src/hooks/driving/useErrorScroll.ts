import { createContext, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

/** Called by each invalid field after a submit, with the view that contains it. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** Scrolls to the topmost of the fields passed to `revealField` since `resetTarget`. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetY = useRef(Infinity);

  function revealField(field: View) {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_, y) => {
      targetY.current = Math.min(targetY.current, y);
      scrollRef.current?.scrollTo({ y: targetY.current, animated: false });
    });
  }

  function resetTarget() {
    targetY.current = Infinity;
  }

  return { scrollRef, contentRef, revealField, resetTarget };
}
