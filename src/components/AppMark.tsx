import Svg, {Path, Rect} from 'react-native-svg';
import {MARK_BACKGROUND_COLOR, MARK_SHAPES, MARK_TILE} from '../assets/appMark';

/** The app's icon, `size` points square. It is decorative, so screen readers skip it. */
export function AppMark({size}: {size: number}) {
  const {offset, size: tileSize, cornerRadius} = MARK_TILE;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${offset} ${offset} ${tileSize} ${tileSize}`}
      aria-hidden>
      <Rect
        x={offset}
        y={offset}
        width={tileSize}
        height={tileSize}
        rx={cornerRadius}
        fill={MARK_BACKGROUND_COLOR}
      />
      {MARK_SHAPES.map(({path, color, strokeWidth}) => (
        <Path
          key={path}
          d={path}
          fill={strokeWidth ? 'none' : color}
          stroke={strokeWidth ? color : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
