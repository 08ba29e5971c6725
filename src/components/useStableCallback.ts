import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes and that calls the latest `callback`, so memoized children skip a render. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
