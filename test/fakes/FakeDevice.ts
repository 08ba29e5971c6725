import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type {
  Adapters,
  CrestPickResult,
  DisplaySize,
  ExternalFile,
  SharedFile,
  StatsClient,
} from '../../src/adapters/adapters';
import { START_EPOCH_MS } from '../support/MatchDriver';
import { FakeFiles } from './FakeFiles';
import { FakeStorage } from './FakeStorage';

/** A 1 × 1 PNG. */
export const PNG_BYTES = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A phone that outlives the app: set its inputs, read what the app did to it, and launch again on the same storage. */
export class FakeDevice {
  storage = new FakeStorage();
  files = new FakeFiles();
  nowMs = START_EPOCH_MS;
  monotonicMs = 0;
  systemLanguageCode = 'en';
  statsClient: StatsClient | null = null;
  crestPickResult: CrestPickResult = { status: 'picked', pngBytes: PNG_BYTES };
  pickedFile: ExternalFile | null = null;
  /** Delivered once, at the next launch. */
  launchFile: ExternalFile | null = null;

  /** The direction that the next launch uses. */
  isRightToLeft = false;
  reloadCount = 0;
  orientationLock = 'any';
  isKeptAwake = false;
  hornCount = 0;
  hapticKinds: string[] = [];
  sharedFiles: (SharedFile & { bytes: Uint8Array })[] = [];
  sharedTexts: string[] = [];
  printedHtml: string[] = [];

  private readonly display = createStore<{ size: DisplaySize | null }>(() => ({ size: null }));
  private readonly lifecycleListeners = new Set<(isForeground: boolean) => void>();
  private readonly fileListeners = new Set<(file: ExternalFile) => void>();

  constructor(overrides: Partial<FakeDevice> = {}) {
    Object.assign(this, overrides);
  }

  connectDisplay(size: DisplaySize = { width: 1920, height: 1080 }) {
    this.display.setState({ size });
  }

  disconnectDisplay() {
    this.display.setState({ size: null });
  }

  setForeground(isForeground: boolean) {
    for (const listener of this.lifecycleListeners) listener(isForeground);
  }

  receiveFile(file: ExternalFile) {
    for (const listener of this.fileListeners) listener(file);
  }

  createAdapters(): Adapters {
    const { display, isRightToLeft } = this;
    return {
      storage: this.storage,
      files: this.files,
      statsClient: this.statsClient,
      createId: randomUUID,
      time: { getNowMs: () => this.nowMs, getMonotonicMs: () => this.monotonicMs },
      lifecycle: { subscribe: (listener) => addListener(this.lifecycleListeners, listener) },
      externalDisplay: {
        Host: function FakeDisplayHost({ renderContent, onConnectionChange }) {
          const size = useStore(display, (state) => state.size);
          useEffect(() => onConnectionChange(size !== null), [size, onConnectionChange]);
          return size && renderContent(size);
        },
      },
      orientation: { lockOrientation: async (orientation) => void (this.orientationLock = orientation) },
      keepAwake: { setKeepAwake: (isEnabled) => void (this.isKeptAwake = isEnabled) },
      audio: { playHorn: () => void this.hornCount++ },
      haptics: { playFeedback: (kind) => void this.hapticKinds.push(kind) },
      sharing: {
        shareFile: async (file) =>
          void this.sharedFiles.push({ ...file, bytes: await this.files.readFile('exports', file.fileName) }),
        shareText: async (text) => void this.sharedTexts.push(text),
      },
      printing: {
        renderPdf: async (html) => {
          this.printedHtml.push(html);
          return Uint8Array.from(Buffer.from('%PDF-1.4'));
        },
      },
      imageCapture: { captureView: async () => PNG_BYTES },
      pickers: { pickCrest: async () => this.crestPickResult, pickFile: async () => this.pickedFile },
      incomingFiles: {
        subscribe: (listener) => {
          const { launchFile } = this;
          this.launchFile = null;
          if (launchFile) void Promise.resolve(launchFile).then(listener);
          return addListener(this.fileListeners, listener);
        },
      },
      locale: {
        getSystemLanguageCode: () => this.systemLanguageCode,
        isRightToLeft: () => isRightToLeft,
        applyLayoutDirection: async (isNowRightToLeft) => {
          this.isRightToLeft = isNowRightToLeft;
          this.reloadCount++;
        },
      },
      startup: { appVersion: '1.0.0', loadFonts: async () => {}, hideSplashScreen: () => {} },
    };
  }
}
