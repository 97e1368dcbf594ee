import type {AxiosInstance} from 'axios';

export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows. */
  execute<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SecretName = 'pairingCode' | 'purchaseToken';

export interface SecureStorage {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}

/** `none` means that the device has no passcode. */
export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode' | 'none';
export type AuthenticationResult =
  'authenticated' | 'cancelled' | 'lockedOut' | 'failed';

export interface DeviceAuthentication {
  getMethod(): Promise<AuthenticationMethod>;
  authenticate(prompt: {
    title: string;
    cancelLabel: string;
  }): Promise<AuthenticationResult>;
}

/** `unknown` means that the system did not report whether the job was submitted. */
export type PrintResult = 'submitted' | 'cancelled' | 'failed' | 'unknown';

export interface Printer {
  /** Opens the system print dialog. */
  printPdf(job: {name: string; pdfBytes: Uint8Array}): Promise<PrintResult>;
}

export type ContactResult =
  | {status: 'selected'; name: string; addressLines: string[]}
  | {status: 'cancelled'}
  | {status: 'denied'};

export interface Contacts {
  pickContact(): Promise<ContactResult>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export type PickedFile =
  | {status: 'selected'; fileName: string; bytes: Uint8Array}
  | {status: 'tooLarge'; fileName: string}
  | {status: 'cancelled'};

export interface Files {
  /** Writes a new file in the app's backup directory, completely or not at all. Rejects if `fileName` exists. */
  writeBackupFile(fileName: string, text: string): Promise<void>;
  readBackupFile(fileName: string): Promise<string>;
  listBackupFiles(): Promise<{fileName: string; sizeBytes: number}[]>;
  /** Resolves also when the file does not exist. */
  deleteBackupFile(fileName: string): Promise<void>;
  shareFile(file: TextFile): Promise<'shared' | 'cancelled'>;
  /** Opens the system save dialog, which offers iCloud Drive or Google Drive. */
  saveFileAs(file: TextFile): Promise<'saved' | 'cancelled'>;
  pickFile(options: {maxSizeBytes: number}): Promise<PickedFile>;
}

export interface ImagePicker {
  /** Returns the encoded photo in base64, in any format and EXIF orientation, or `null` on cancel. */
  pickImage(): Promise<string | null>;
}

export type FontName = 'regular' | 'bold' | 'micr';

export const FONT_FILE_NAMES: Record<FontName, string> = {
  regular: 'Roboto_400Regular.ttf',
  bold: 'Roboto_700Bold.ttf',
  micr: 'CheckwrightE13B.ttf',
};

export interface Fonts {
  loadFontBytes(name: FontName): Promise<Uint8Array>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type BillingResult =
  | {status: 'purchased'; purchaseToken: string}
  | {status: 'pending' | 'cancelled' | 'notOwned' | 'unavailable' | 'failed'};

export interface Billing {
  /** Returns the store's localized price, or `null` when the store is unreachable. */
  getPrice(): Promise<string | null>;
  purchaseUnlock(): Promise<BillingResult>;
  /** May ask the user to sign in to the store, so it runs only from a button. */
  restore(): Promise<BillingResult>;
  /** Queries ownership with no prompt. */
  queryPurchase(): Promise<BillingResult>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface DeviceInfo {
  /** For example "Checkwright 1.0.0 (iOS)". */
  getEdition(): string;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface Clock {
  getNow(): Date;
}

export interface BuildConfiguration {
  /** The default server address; empty when the build has none. */
  serverUrl: string;
  /** True in debug builds, which may use plain HTTP beyond loopback. */
  allowsInsecureHttp: boolean;
}

/** Everything that the app needs from the device. The entry point creates it. */
export interface PlatformAdapters {
  openSqlDriver(): Promise<SqlDriver>;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  deviceAuthentication: DeviceAuthentication;
  printer: Printer;
  contacts: Contacts;
  files: Files;
  imagePicker: ImagePicker;
  fonts: Fonts;
  network: Network;
  http: AxiosInstance;
  billing: Billing;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  clipboard: Clipboard;
  clock: Clock;
  buildConfiguration: BuildConfiguration;
}
