import type { ReactElement } from 'react';

import { reloadWithCommand } from '../startupCommand';

export function LibrarySection(): ReactElement {
  return (
    <fieldset>
      <legend>Library</legend>
      <button className="full-width" onClick={() => reloadWithCommand('sample')}>
        Load sample library
      </button>
      <button onClick={() => reloadWithCommand('large')}>Load 5,000 books</button>
      <button onClick={() => reloadWithCommand('reset')}>Reset everything</button>
    </fieldset>
  );
}
