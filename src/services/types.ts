import type {ComponentType, Ref} from 'react';
import type {LayoutRectangle, StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** A photo in temporary storage, which the OS may delete at any time. */
export interface TemporaryPhoto {
  uri: string;
}

export interface CameraHandle {
  capturePhoto(): Promise<TemporaryPhoto>;
  /** Focuses on `point`, in the camera view's coordinates. */
  focusAt(point: {x: number; y: number}): Promise<void>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Where the card guide is drawn, in the camera view's coordinates. */
  guideFrame: LayoutRectangle | null;
  /** Called each time the session starts; `capturePhoto` rejects before it. */
  onReady(capabilities: {hasTorch: boolean}): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService {
  View: ComponentType<CameraViewProps>;
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  hasDevice(): Promise<boolean>;
}

export interface PhotoPickerService {
  /** Resolves with at most `maxCount` photos, or none when cancelled. */
  pickPhotos(maxCount: number): Promise<TemporaryPhoto[]>;
}

/**
 * Durable photo storage. Callers persist file names and never URIs, because
 * the iOS container path changes when the app is updated.
 */
export interface PhotoFileService {
  /** Moves `photo` to durable storage and resolves with its file name. */
  storePhoto(photo: TemporaryPhoto): Promise<string>;
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  createUploadForm(fieldName: string, fileName: string): FormData;
  getFreeBytes(): Promise<number>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkService {
  /** Calls `listener` with the current status, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Names the server data that changed. Empty `ids` means any record. */
export interface ChangeEvent {
  topic: string;
  ids: string[];
}

export interface LiveUpdateOptions {
  url: string;
  token: string;
  /** Called on the first connection and on each reconnection. */
  onConnect(): void;
  onChange(event: ChangeEvent): void;
}

export interface LiveUpdateService {
  subscribe(options: LiveUpdateOptions): Unsubscribe;
}

export type HapticEffect =
  | 'shutter'
  | 'selection'
  | 'success'
  | 'warning'
  | 'error';

export interface HapticsService {
  trigger(effect: HapticEffect): void;
}

export interface LinkService {
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Resolves with the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link received while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface TextDocument {
  fileName: string;
  text: string;
}

export interface PickedDocument {
  fileName: string;
  /** The file's bytes, since its text encoding is unknown. */
  base64: string;
}

export interface DocumentService {
  /** Opens the share sheet; resolves with false when the user dismisses it. */
  shareCsv(document: TextDocument): Promise<boolean>;
  /** Deletes the file that `shareCsv` keeps for the receiving app to read. */
  deleteSharedFile(): Promise<void>;
  /**
   * Resolves with the chosen CSV or text file, or null when cancelled. Rejects
   * with `DocumentTooLargeError` when the file exceeds `maxBytes`.
   */
  pickTextDocument(maxBytes: number): Promise<PickedDocument | null>;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** Everything that touches the device. The entry point passes it to `App`. */
export interface DeviceServices {
  camera: CameraService;
  photoPicker: PhotoPickerService;
  photoFiles: PhotoFileService;
  storage: KeyValueStorage;
  network: NetworkService;
  liveUpdates: LiveUpdateService;
  haptics: HapticsService;
  links: LinkService;
  documents: DocumentService;
  DatePicker: ComponentType<DatePickerProps>;
}
