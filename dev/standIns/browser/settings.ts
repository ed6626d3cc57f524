import type {CameraPermission} from '../../../src/services/types';

export interface StandInSettings {
  cameraPermission: CameraPermission;
  /** The answer to the permission request. */
  permissionAnswer: CameraPermission;
  hasCamera: boolean;
  isCameraFailing: boolean;
  isStorageFull: boolean;
}

declare global {
  interface Window {
    /** Set from the console or a Playwright script to simulate device states. */
    standInSettings?: Partial<StandInSettings>;
  }
}

const DEFAULT_SETTINGS: StandInSettings = {
  cameraPermission: 'granted',
  permissionAnswer: 'granted',
  hasCamera: true,
  isCameraFailing: false,
  isStorageFull: false,
};

export function getSettings(): StandInSettings {
  return {...DEFAULT_SETTINGS, ...window.standInSettings};
}

export function updateSettings(changes: Partial<StandInSettings>): void {
  window.standInSettings = {...window.standInSettings, ...changes};
}
