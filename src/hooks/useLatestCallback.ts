import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`, so that memoized rows do not render again. */
export function useLatestCallback<Params extends unknown[], Result>(
  callback: (...params: Params) => Result,
): (...params: Params) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...params) => latestCallback.current(...params), []);
}
