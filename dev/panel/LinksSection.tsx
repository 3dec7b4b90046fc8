import { useState, type ReactElement } from 'react';

import { SAMPLE_LINKS } from '@test/sampleLinks';

import type { DevServices } from '../services/createDevServices';

export function LinksSection({ services: { links } }: { services: DevServices }): ReactElement {
  const [url, setUrl] = useState('');

  return (
    <fieldset>
      <legend>Shared links</legend>
      <input
        type="text"
        aria-label="Link"
        placeholder="endleaf://share#…"
        value={url}
        onChange={(event) => setUrl(event.target.value)}
      />
      <button type="button" disabled={url === ''} onClick={() => links.openUrl(url)}>
        Open link
      </button>
      <label>
        Sample link
        <select
          aria-label="Sample link"
          value=""
          onChange={(event) => links.openUrl(event.target.value)}
        >
          <option value="">Open…</option>
          {Object.entries(SAMPLE_LINKS).map(([name, sampleUrl]) => (
            <option key={name} value={sampleUrl}>
              {name}
            </option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
