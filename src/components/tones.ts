import type {ColorName} from '../theme/palette';
import type {IconName} from './Icon';

export const TONES = {
  neutral: {color: 'secondaryText', tint: 'inset', icon: 'info-outline'},
  info: {color: 'accent', tint: 'accentTint', icon: 'info-outline'},
  success: {
    color: 'moneyIn',
    tint: 'moneyInTint',
    icon: 'check-circle-outline',
  },
  warning: {color: 'warning', tint: 'warningTint', icon: 'warning-amber'},
  danger: {color: 'moneyOut', tint: 'moneyOutTint', icon: 'error-outline'},
} satisfies Record<string, {color: ColorName; tint: ColorName; icon: IconName}>;

export type Tone = keyof typeof TONES;
