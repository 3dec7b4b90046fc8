import type { ComponentType, Ref } from 'react';

/** After "denied" the system can ask again; after "blocked" only its Settings app can grant it. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

/** A rectangle in the layout units of the camera view. */
export interface ViewRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CameraHandle {
  /**
   * Resolves to the URI of an upright temporary photo, cropped to what `region` shows when it is
   * given and the device has the orientation of the view. Valid only after onReady.
   */
  takePhoto(region?: ViewRegion): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called repeatedly while a retail barcode is in view. Without it, none is detected. */
  onBarcode?: (code: string) => void;
  onReady?: () => void;
  /** Called when the camera cannot start. */
  onError: (error: unknown) => void;
}

export interface Camera {
  /** Fills its parent. The camera is on for as long as the view is mounted. */
  View: ComponentType<CameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Does nothing when the photo is already deleted. */
  deletePhoto(uri: string): Promise<void>;
}
