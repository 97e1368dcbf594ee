import {useWindowDimensions, type ViewStyle} from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;
const OWN_LINE: ViewStyle = {flexBasis: '100%'};

/** At a large text size, returns the style that gives a column of a wrapping row a line of its own. */
export function useLargeTextStyle(): ViewStyle | undefined {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE
    ? OWN_LINE
    : undefined;
}
