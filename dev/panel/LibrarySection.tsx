import type { ReactElement } from 'react';

import { reloadWithCommand } from '../startupCommand';

export function LibrarySection(): ReactElement {
  return (
    <fieldset>
      <legend>Data</legend>
      <button onClick={() => reloadWithCommand('sample')}>Load sample library</button>
      <button onClick={() => reloadWithCommand('large')}>Load 5,000 generated books</button>
      <button onClick={() => reloadWithCommand('reset')}>Reset everything</button>
    </fieldset>
  );
}
