import {NavigationContext} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useCallback, useContext, useEffect, useState} from 'react';
import {UnusableDatabaseError} from '../ports/storageErrors';
import type {ServiceContext} from '../services/serviceContext';
import {useServiceContext} from './ServiceProvider';

export interface ReadState<Data> {
  /** The latest result. It stays while a newer read is running; undefined before the first and after a failure. */
  data: Data | undefined;
  hasFailed: boolean;
  retry(): void;
}

type Outcome<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: unknown};

/**
 * Calls a read service, and calls it again when `request` changes or a write
 * commits. Behind another screen, it waits until its own has focus again.
 * `read` must be a module-level function, and `request` a primitive or memoized.
 * `initialData` is returned until the first result arrives.
 */
export function useRead<Data>(
  read: (context: ServiceContext) => Promise<Data>,
): ReadState<Data>;
export function useRead<Data, Request>(
  read: (context: ServiceContext, request: Request) => Promise<Data>,
  request: Request,
  initialData?: Data,
): ReadState<Data>;
export function useRead<Data, Request>(
  read: (context: ServiceContext, request?: Request) => Promise<Data>,
  request?: Request,
  initialData?: Data,
): ReadState<Data> {
  const context = useServiceContext();
  const navigation = useContext(NavigationContext);
  const [outcome, setOutcome] = useState<Outcome<Data> | undefined>(
    initialData && {data: initialData},
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let isStale = true;
    let previousOutcome: Outcome<Data> | undefined;

    async function refreshIfStale() {
      if (!isStale || navigation?.isFocused() === false) {
        return;
      }
      isStale = false;
      const nextOutcome = await read(context, request).then(
        data => ({data}),
        (error: unknown) => ({error}),
      );
      if (isCurrent && !isEqual(nextOutcome, previousOutcome)) {
        previousOutcome = nextOutcome;
        setOutcome(nextOutcome);
      }
    }

    refreshIfStale();
    const removeFocusListener = navigation?.addListener(
      'focus',
      refreshIfStale,
    );
    const unsubscribeFromCommits = context.storage.subscribeToCommits(() => {
      isStale = true;
      refreshIfStale();
    });
    return () => {
      isCurrent = false;
      removeFocusListener?.();
      unsubscribeFromCommits();
    };
  }, [context, navigation, read, request, retryCount]);

  const retry = useCallback(() => setRetryCount(count => count + 1), []);

  if (outcome?.error instanceof UnusableDatabaseError) {
    throw outcome.error;
  }
  return {data: outcome?.data, hasFailed: outcome?.error !== undefined, retry};
}
