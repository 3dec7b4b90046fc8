import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Screen } from './Screen';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { QueryFallback } from '../feedback/QueryFallback';

interface RecordFallbackScreenProps {
  query: UseQueryResult;
  /** What the reader calls the record, such as "book". */
  recordName: string;
}

/** Stands in for a record's screen while it loads, when loading fails and when it is deleted. */
export function RecordFallbackScreen({
  query,
  recordName,
}: RecordFallbackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="">
      <QueryFallback query={query}>
        <EmptyState
          illustration="page"
          title={`This ${recordName} was deleted`}
          message="It is no longer in your notebook."
        >
          <Button label="Go back" variant="outlined" onPress={navigation.goBack} />
        </EmptyState>
      </QueryFallback>
    </Screen>
  );
}
