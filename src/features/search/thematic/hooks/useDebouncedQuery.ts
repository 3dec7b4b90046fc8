import { useEffect, useState } from 'react';

/** Half a word means something else or nothing, so the search waits for a pause in typing. */
const DEBOUNCE_DELAY_MS = 300;

export function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return debouncedQuery;
}
