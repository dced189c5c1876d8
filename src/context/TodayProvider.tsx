import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {toLocalDate, type IsoDate} from '../domain/dates';
import {useServiceContext} from './ServiceProvider';
import {useForegroundEffect} from './useForegroundEffect';
import {useRequiredContext} from './useRequiredContext';

const TodayContext = createContext<IsoDate | undefined>(undefined);

/** Provides the device's local date, refreshed at midnight and on return to the foreground. */
export function TodayProvider({children}: PropsWithChildren) {
  const {getCurrentTime} = useServiceContext();
  const [time, setTime] = useState(getCurrentTime);

  useForegroundEffect(() => setTime(getCurrentTime()));

  useEffect(() => {
    const midnight = new Date(
      time.getFullYear(),
      time.getMonth(),
      time.getDate() + 1,
    );
    const timer = setTimeout(
      () => setTime(getCurrentTime()),
      midnight.getTime() - time.getTime(),
    );
    return () => clearTimeout(timer);
  }, [getCurrentTime, time]);

  return <TodayContext value={toLocalDate(time)}>{children}</TodayContext>;
}

export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
