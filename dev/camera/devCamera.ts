import { createStore } from 'zustand';

import type { Camera, CameraPermission } from '@/services/Camera';

import { DevCameraView } from './DevCameraView';

export const cameraPermissionStore = createStore<CameraPermission>(() => 'granted');

function grantPermission(): CameraPermission {
  cameraPermissionStore.setState('granted');
  return 'granted';
}

export const devCamera: Camera = {
  View: DevCameraView,
  getPermission: async () => cameraPermissionStore.getState(),
  requestPermission: async () => grantPermission(),
  async openSettings() {
    grantPermission();
    // AppState reports this event as the return from the Settings app.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  deletePhoto: async (uri) => URL.revokeObjectURL(uri),
};
