import type {
  ImportFile,
  LayoutSettings,
  ReadOptions,
} from '../../importing/fileModel';
import {
  createFileTooLargeError,
  MAX_IMPORT_BYTES,
} from '../../importing/importLimits';
import {readImportFile} from '../../importing/readImportFile';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';

export interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
}

function getLayoutSetting(accountId: string) {
  return defineDeviceSetting<Record<string, LayoutSettings>>(
    `importLayouts:${accountId}`,
    {},
  );
}

/** Returns `null` when the user cancels. */
export async function pickImportSource(
  context: ServiceContext,
): Promise<ImportSource | null> {
  const file = await context.adapters.files.pickFile({
    maxSizeBytes: MAX_IMPORT_BYTES,
  });
  if (file.status === 'tooLarge') {
    throw createFileTooLargeError();
  }
  return file.status === 'selected' ? file : null;
}

/** Reads `source` with the corrections that the user made to the account's earlier files. */
export async function readImportSource(
  context: ServiceContext,
  accountId: string,
  source: ImportSource,
  options: Omit<ReadOptions, 'settingsByLayout'> = {},
): Promise<ImportFile> {
  const settingsByLayout = await getLayoutSetting(accountId).read(context);
  return readImportFile(source.bytes, {...options, settingsByLayout});
}

/** Remembers `changes` for the account's files of one layout. */
export function saveLayoutSettings(
  context: ServiceContext,
  accountId: string,
  layoutKey: string,
  changes: LayoutSettings,
): Promise<void> {
  return getLayoutSetting(accountId).update(context, settingsByLayout => ({
    ...settingsByLayout,
    [layoutKey]: {...settingsByLayout[layoutKey], ...changes},
  }));
}
