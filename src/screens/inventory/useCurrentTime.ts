import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** The time, updated each minute, for labels such as "12 minutes left". */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
