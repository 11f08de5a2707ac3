import { useRef } from 'react';

/** Returns a function that calls `callback` once, for a sheet that takes taps while it closes. */
export function useFirstCall<Value>(callback: (value: Value) => void): (value: Value) => void {
  const wasCalled = useRef(false);
  return (value) => {
    if (wasCalled.current) return;
    wasCalled.current = true;
    callback(value);
  };
}
