import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/tokens';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
