import type { ReactElement } from 'react';

import { QueryResults } from './QueryResults';
import { ScrollBody } from './ScrollBody';
import type { Search } from '../hooks/useSearch';
import { ThematicUnavailableNotice } from '../thematic/components/ThematicUnavailableNotice';

interface SearchContentProps {
  search: Search;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
  idleContent: ReactElement;
}

/** `idleContent` stays mounted during a search, so clearing the field shows it without a reload. */
export function SearchContent({ search, bookId, idleContent }: SearchContentProps): ReactElement {
  const { query, mode, setMode, setText, hasFocusedField } = search;
  return (
    <>
      <ScrollBody isHidden={query !== ''} shouldShowTop={hasFocusedField}>
        <ThematicUnavailableNotice />
        {idleContent}
      </ScrollBody>
      <QueryResults query={query} mode={mode} setMode={setMode} setText={setText} bookId={bookId} />
    </>
  );
}
