import {openTab, pressControl, renderApp} from './renderApp';

export async function openBackupScreen(adapters) {
  await renderApp(adapters);
  await openTab('Settings');
  await pressControl(/^Backup & Sync/);
}

export function setFileToPick(adapters, text: string) {
  adapters.files.fileToPick = {
    fileName: 'backup.json',
    bytes: new TextEncoder().encode(text),
  };
}
