import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useWriteAction } from '@/hooks/useWriteAction';
import { announceMessage } from '@/stores/announcements';

import {
  ensureDailyQuote,
  formatLocalDate,
  replaceDailyQuote,
  type DailyQuote,
} from '../dailyQuote';

/** The local date, read again when the screen gains focus or the app returns to the foreground. */
function useLocalDate(): string {
  const [date, setDate] = useState(() => formatLocalDate(Date.now()));
  useFocusEffect(
    useCallback(() => {
      const updateDate = (): void => setDate(formatLocalDate(Date.now()));
      updateDate();
      const subscription = AppState.addEventListener('change', updateDate);
      return () => subscription.remove();
    }, []),
  );
  return date;
}

interface DailyQuoteState {
  query: UseQueryResult<DailyQuote | null>;
  showAnotherQuote: () => void;
}

export function useDailyQuote(): DailyQuoteState {
  const query = useDatabaseQuery(
    ['dailyQuote', useLocalDate()],
    (database) => database.runTransaction(ensureDailyQuote),
    { keepsPreviousData: true },
  );
  const replaceQuote = useWriteAction(replaceDailyQuote, (quote) => {
    void query.refetch();
    if (quote) announceMessage(quote.annotation.text);
  });
  return { query, showAnotherQuote: replaceQuote.run };
}
