import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { CloudSection } from './CloudSection';
import { DeviceSection } from './DeviceSection';
import { LibrarySection } from './LibrarySection';
import { LinksSection } from './LinksSection';
import { RecommendationsSection } from './RecommendationsSection';
import { ScannerSection } from './ScannerSection';
import { ThematicSection } from './ThematicSection';
import type { DevServices } from '../services/createDevServices';

const WIDE_WINDOW_QUERY = '(min-width: 900px)';

function DevPanel({ services }: { services: DevServices }): ReactElement {
  return (
    <details className="dev-panel" open={matchMedia(WIDE_WINDOW_QUERY).matches}>
      <summary>Dev panel</summary>
      <div className="dev-panel-sections">
        <LibrarySection />
        <DeviceSection services={services} />
        <ScannerSection />
        <CloudSection services={services} />
        <RecommendationsSection />
        <ThematicSection />
        <LinksSection services={services} />
      </div>
    </details>
  );
}

/** The panel has its own React root beside the body, which is the phone's frame. */
export function mountDevPanel(services: DevServices): void {
  const container = document.documentElement.appendChild(document.createElement('aside'));
  createRoot(container).render(<DevPanel services={services} />);
}
