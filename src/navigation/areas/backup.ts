import {BackupSyncScreen} from '../../screens/backup/BackupSyncScreen';
import {EnterCodeScreen} from '../../screens/backup/EnterCodeScreen';
import {PairingCodeScreen} from '../../screens/backup/PairingCodeScreen';
import {SyncReviewScreen} from '../../screens/backup/review/SyncReviewScreen';
import {ServerAddressScreen} from '../../screens/backup/ServerAddressScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type BackupRoutes = {
  BackupSync: {action?: 'enterCode' | 'restoreFile'} | undefined;
  PairingCode: {isNew: boolean};
  EnterCode: undefined;
  ServerAddress: undefined;
  SyncReview: undefined;
};

export const backupScreens: ScreenDefinitions<BackupRoutes> = {
  BackupSync: {component: BackupSyncScreen, titleKey: 'backup.title'},
  PairingCode: {component: PairingCodeScreen, titleKey: 'sync.pairingCode'},
  EnterCode: {component: EnterCodeScreen, titleKey: 'sync.enterCode.title'},
  ServerAddress: {component: ServerAddressScreen, titleKey: 'server.address'},
  SyncReview: {component: SyncReviewScreen, titleKey: 'sync.review.title'},
};
