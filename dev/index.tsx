import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { mountDevPanel } from './panel/DevPanel';
import { createDevServices } from './services/createDevServices';
import { clearDeviceStorage } from './services/deviceStorage';
import { loadStartupLibrary, takeStartupCommand } from './startupCommand';

async function startPreview(): Promise<void> {
  const command = takeStartupCommand();
  if (command === 'reset') await clearDeviceStorage();

  const services = await createDevServices();
  await loadStartupLibrary(command, services);

  mountDevPanel(services);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
