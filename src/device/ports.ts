import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

export type Network = {
  /** True until the system says that there is no connection. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type Clipboard = {
  copy(text: string): Promise<void>;
  paste(): Promise<string>;
};

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
};

/** Both calls resolve when the user closes the sheet without sharing. */
export type ShareSheet = {
  text(message: string): Promise<void>;
  file(file: SharedFile): Promise<void>;
};

export type Position =
  { status: 'found'; lat: number; lon: number } | { status: 'denied' | 'unavailable' };

export type Locator = {
  /** With `mayAsk` false it never prompts, and answers `denied` where there is no grant. */
  locate(options: { mayAsk: boolean }): Promise<Position>;
};

export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'cameraRefused' };

/** A decoded picture, already upright. */
export type OpenImage = {
  width: number;
  height: number;
  /** A JPEG with no metadata, in base64. Quality runs from 0 to 100. */
  encode(width: number, height: number, quality: number): Promise<string>;
  close(): void;
};

export type Images = {
  capture(): Promise<PickResult>;
  choose(limit: number): Promise<PickResult>;
  /** Null when the bytes are neither JPEG nor PNG. */
  open(uri: string): Promise<OpenImage | null>;
};

/** The app's own folder, which outlives a restart. Contents are base64. */
export type Files = {
  write(folder: string, name: string, base64: string): Promise<void>;
  read(folder: string, name: string): Promise<string>;
  /** An address that `<Image>` can show. */
  address(folder: string, name: string): Promise<string>;
  list(folder: string): Promise<string[]>;
  /** Succeeds when the file is already gone. */
  remove(folder: string, name: string): Promise<void>;
};

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** What the system's settings call this group of notifications. */
  channelName: string;
  data: Record<string, string>;
};

export type Notifier = {
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (data: Record<string, string>) => void): Unsubscribe;
};

export type AppleProof = { idToken: string; rawNonce: string; authorizationCode: string };

/** Each call answers null when the user backs out. */
export type Identity = {
  google(): Promise<{ idToken: string } | null>;
  /** Null where the system has no Sign in with Apple. */
  apple: (() => Promise<AppleProof | null>) | null;
  /** Drops the remembered account, so that the next person chooses their own. */
  forget(): Promise<void>;
};

export type GradientProps = {
  /** From top to bottom. */
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
};

export type HtmlViewProps = {
  /** A whole page. It scrolls by itself and never runs a script. */
  html: string;
  title: string;
  onOpenLink(url: string): void;
  style?: StyleProp<ViewStyle>;
};

export type QrScannerProps = {
  isActive: boolean;
  /** Repeats while a code is in view. */
  onScan(text: string): void;
  onUnavailable(reason: 'denied' | 'noCamera'): void;
  style?: StyleProp<ViewStyle>;
};

/** Everything that the app asks of the phone. An entry point hands one in. */
export type Device = {
  storage: KeyValueStore;
  authPersistence: Persistence;
  network: Network;
  clipboard: Clipboard;
  share: ShareSheet;
  locator: Locator;
  images: Images;
  files: Files;
  notifier: Notifier;
  identity: Identity;
  /** Null where the system has no settings page for the app. */
  openSettings: (() => void) | null;
  hideSplash(): void;
  Gradient: ComponentType<GradientProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
};
