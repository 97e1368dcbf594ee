import type {IconName} from '../../components/Icon';
import type {Tone} from '../../components/tones';
import type {SyncCondition} from '../../services/sync/syncStatus';

export const SYNC_APPEARANCE: Record<
  SyncCondition,
  {icon: IconName; tone: Tone}
> = {
  unpaired: {icon: 'devices', tone: 'info'},
  codeRefused: {icon: 'key-off', tone: 'danger'},
  syncing: {icon: 'sync', tone: 'info'},
  offline: {icon: 'cloud-off', tone: 'neutral'},
  failed: {icon: 'sync-problem', tone: 'warning'},
  waiting: {icon: 'cloud-upload', tone: 'info'},
  upToDate: {icon: 'cloud-done', tone: 'success'},
};
