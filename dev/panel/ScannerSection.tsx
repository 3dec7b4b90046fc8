import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CameraPermission } from '@/services/Camera';

import { PanelSelect } from './PanelSelect';
import { cameraPermissionStore } from '../camera/devCamera';
import { PROVIDER_MODES, providerModeStore } from '../services/devLookupServices';
import { RECOGNITION_MODES, recognitionModeStore } from '../services/tesseractTextRecognizer';

const PERMISSION_NAMES: Record<CameraPermission, string> = {
  granted: 'Granted',
  undetermined: 'Not asked',
  denied: 'Denied',
  blocked: 'Blocked',
};

export function ScannerSection(): ReactElement {
  const modes = useStore(providerModeStore);
  return (
    <fieldset>
      <legend>Camera and lookup</legend>
      <PanelSelect
        label="Camera permission"
        options={PERMISSION_NAMES}
        value={useStore(cameraPermissionStore)}
        onChange={(permission) => cameraPermissionStore.setState(permission)}
      />
      <PanelSelect
        label="Tier 2"
        options={PROVIDER_MODES}
        value={modes.tier2}
        onChange={(tier2) => providerModeStore.setState({ tier2 })}
      />
      <PanelSelect
        label="Tier 3"
        options={PROVIDER_MODES}
        value={modes.tier3}
        onChange={(tier3) => providerModeStore.setState({ tier3 })}
      />
      <PanelSelect
        label="Text recognition"
        options={RECOGNITION_MODES}
        value={useStore(recognitionModeStore)}
        onChange={(mode) => recognitionModeStore.setState(mode)}
      />
    </fieldset>
  );
}
