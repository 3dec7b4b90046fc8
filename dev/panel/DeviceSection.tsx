import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { appearanceStore } from '@/stores/appearanceStore';

import { PanelSelect } from './PanelSelect';
import type { DevServices } from '../services/createDevServices';

const TEXT_SCALES: Record<string, string> = {
  100: '100%',
  115: '115%',
  130: '130%',
  150: '150%',
  200: '200%',
};

export function DeviceSection({ services }: { services: DevServices }): ReactElement {
  const { networkMonitor, keyValueStore } = services;
  const isOnline = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  const appearance = appearanceStore.getInstance(keyValueStore);
  const { textScale } = useStore(appearance);

  return (
    <fieldset>
      <legend>Device</legend>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={(event) => networkMonitor.setOnline(!event.target.checked)}
        />
      </label>
      <PanelSelect
        label="Text scale"
        options={TEXT_SCALES}
        value={String(Math.round(textScale * 100))}
        onChange={(percent) => appearance.setState({ textScale: Number(percent) / 100 })}
      />
    </fieldset>
  );
}
