import {useCallback, useState} from 'react';

/** Returns a function that passes an asynchronous error to the root error boundary. */
export function useErrorEscalation(): (error: unknown) => void {
  const [failure, setFailure] = useState<{error: unknown}>();
  if (failure) {
    throw failure.error;
  }
  return useCallback(error => setFailure({error}), []);
}
