import { useEffect, useRef, type RefObject } from 'react';

/** Returns a ref to the most recently rendered `value`, for callbacks that outlive their render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useEffect(() => {
    ref.current = value;
  }, [value]);
  return ref;
}
