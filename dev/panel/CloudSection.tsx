import { useState, type ReactElement } from 'react';

import { openAppDatabase } from '@/features/startup/openAppDatabase';
import { getSyncController } from '@/features/sync/hooks/useSyncController';

import { PanelSelect } from './PanelSelect';
import type { DevServices } from '../services/createDevServices';
import { DEVICE_NAME } from '../services/deviceStorage';
import { CLOUD_PLATFORM, type DevCloudState } from '../services/devPersonalCloud';

const PLATFORMS = { ios: 'iPhone (iCloud)', android: 'Android' };

const CLOUD_STATES: Record<DevCloudState, string> = {
  none: 'Working',
  signedOut: 'Signed out',
  storageFull: 'Storage full',
  nearlyFull: 'Backup nearly full',
  directoryUnavailable: 'Directory unavailable',
  failedWrites: 'Writes fail',
  truncatedWrites: 'Writes are truncated',
  notDownloaded: 'Downloads stall',
  newerFormat: 'Newer format',
};

const SECOND_WINDOW_FEATURES = 'popup,width=430,height=900';

function createUrlWith(parameter: string, value: string): URL {
  const url = new URL(location.href);
  url.searchParams.set(parameter, value);
  return url;
}

export function CloudSection({ services }: { services: DevServices }): ReactElement {
  const [cloudState, setCloudState] = useState<DevCloudState>('none');
  const otherDevice = DEVICE_NAME === 'device-2' ? '1' : '2';

  async function changeCloudState(state: DevCloudState): Promise<void> {
    setCloudState(state);
    services.personalCloud.setState(state);
    await getSyncController(await openAppDatabase(services), services).requestSync();
  }

  function openOtherDevice(): void {
    window.open(
      createUrlWith('device', otherDevice),
      `device-${otherDevice}`,
      SECOND_WINDOW_FEATURES,
    );
  }

  return (
    <fieldset>
      <legend>Cloud</legend>
      <PanelSelect
        label="Platform"
        options={PLATFORMS}
        value={CLOUD_PLATFORM}
        onChange={(platform) => location.replace(createUrlWith('cloud', platform))}
      />
      <PanelSelect
        label="Cloud state"
        options={CLOUD_STATES}
        value={cloudState}
        onChange={(state) => void changeCloudState(state)}
      />
      <button onClick={openOtherDevice}>Open device {otherDevice}</button>
      <button onClick={() => void services.personalCloud.deleteSharedFiles()}>
        Empty the cloud
      </button>
    </fieldset>
  );
}
