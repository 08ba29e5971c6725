import type { ComponentType, ReactNode, RefObject } from 'react';
import type { View } from 'react-native';
import type { Ping } from '../domain/core/ping';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** One value for each of `keys`, in order; null for a missing key. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** `crests` is permanent. `exports` is a cache that each launch clears. */
export type DirectoryName = 'crests' | 'exports';

/** Files in the app's own directories. `fileName` never contains a path separator. */
export interface FileStorage {
  writeFile(directory: DirectoryName, fileName: string, content: Uint8Array | string): Promise<void>;
  readFile(directory: DirectoryName, fileName: string): Promise<Uint8Array>;
  deleteFile(directory: DirectoryName, fileName: string): Promise<void>;
  listFiles(directory: DirectoryName): Promise<{ fileName: string; byteCount: number }[]>;
  /** A URI that `Image` and `Sharing.shareFile` accept. */
  getFileUri(directory: DirectoryName, fileName: string): string;
}

export interface TimeSource {
  /** The device clock, in epoch milliseconds. */
  getNowMs(): number;
  /** Independent of the device clock. It stops while the device sleeps. */
  getMonotonicMs(): number;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DisplaySize {
  width: number;
  height: number;
}

export interface ExternalDisplay {
  /** Stays mounted for the app's lifetime. While a display is connected it draws `renderContent` there. */
  Host: ComponentType<{
    renderContent: (size: DisplaySize) => ReactNode;
    /** Called after mounting and on each change. */
    onConnectionChange: (isConnected: boolean) => void;
  }>;
}

export interface Orientation {
  /** `any` follows the device. Resolves even when the system refuses the lock. */
  lockOrientation(orientation: 'portrait' | 'landscape' | 'any'): Promise<void>;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export interface Audio {
  playHorn(): void;
}

export interface Haptics {
  playFeedback(kind: 'tap' | 'warning'): void;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** The iOS uniform type identifier. */
  uti: string;
}

/** Both functions open the system share sheet, and resolve when it closes, also after a cancel. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Printing {
  /** Renders `html`, which must inline all its resources, on A4 pages. */
  renderPdf(html: string): Promise<Uint8Array>;
}

export interface ImageCapture {
  /** A PNG of a visible, laid-out view that has `collapsable={false}`. */
  captureView(view: RefObject<View | null>): Promise<Uint8Array>;
}

export type CrestPickResult =
  { status: 'picked'; pngBytes: Uint8Array } | { status: 'cancelled' | 'refused' };

/** A file outside the app's directories. Check `byteCount` before reading. */
export interface ExternalFile {
  /** Null when the provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
  /** The content as UTF-8. */
  readText(): Promise<string>;
}

export interface Pickers {
  /** An image from the photo library, cropped square and downscaled. */
  pickCrest(): Promise<CrestPickResult>;
  /** Null after a cancel. */
  pickFile(): Promise<ExternalFile | null>;
}

export interface IncomingFiles {
  /** Reports each file that another app opens in or sends to this one, once, including the file that launched it. */
  subscribe(listener: (file: ExternalFile) => void): Unsubscribe;
}

export interface Locale {
  /** The system's first preferred language, such as `en`, `he` or `iw`. */
  getSystemLanguageCode(): string;
  /** The direction in which the running app is laid out. */
  isRightToLeft(): boolean;
  /** Stores the direction and reloads the app. Does not reload again when a reload failed to change the direction. */
  applyLayoutDirection(isRightToLeft: boolean): Promise<void>;
}

export interface Startup {
  appVersion: string;
  /** Makes the families of `src/theme/tokens.ts` and the icon font available. */
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
}

/** `rejected` means that the server found the ping invalid; `failed` covers every other error. */
export type PingResult = 'accepted' | 'rejected' | 'failed';

export interface StatsClient {
  sendPing(ping: Ping, signal: AbortSignal): Promise<PingResult>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Adapters {
  storage: KeyValueStorage;
  files: FileStorage;
  time: TimeSource;
  createId: () => string;
  lifecycle: AppLifecycle;
  externalDisplay: ExternalDisplay;
  orientation: Orientation;
  keepAwake: KeepAwake;
  audio: Audio;
  haptics: Haptics;
  sharing: Sharing;
  printing: Printing;
  imageCapture: ImageCapture;
  pickers: Pickers;
  incomingFiles: IncomingFiles;
  locale: Locale;
  startup: Startup;
  /** Null when the build has no statistics address. */
  statsClient: StatsClient | null;
}
