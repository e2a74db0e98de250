import { type RefObject, useLayoutEffect, useRef } from "react";

/** Holds the `value` of the latest render, for asynchronous work that outlives the render that started it. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
