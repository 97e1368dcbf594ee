import type {ScreenDefinitions} from '../screenDefinitions';

export type BackupRoutes = {
  BackupSync: {action?: 'enterCode' | 'restoreFile'} | undefined;
};

export const backupScreens: ScreenDefinitions<BackupRoutes> = {};
