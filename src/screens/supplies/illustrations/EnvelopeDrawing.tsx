import {G, Path, Rect} from 'react-native-svg';
import type {CheckSize} from '../../../domain/records';
import {suppliesColors} from '../../../theme/suppliesColors';

const WIDTHS: Record<CheckSize, number> = {business: 84, personal: 70};
const HEIGHT = 40;

/** A double-window envelope in front of an open one, in a 100 × 100 box. */
export function EnvelopeDrawing({size}: {size: CheckSize}) {
  const width = WIDTHS[size];
  const {fill, line} = suppliesColors[size];
  const windowProps = {x: 6, rx: 2, fill, stroke: line};
  return (
    <G
      transform={`translate(${(100 - width) / 2} 42)`}
      stroke={suppliesColors.edge}
      strokeWidth={0.7}
      strokeLinejoin="round">
      <Path
        d={`M0 2L${width / 2} -24L${width} 2Z`}
        fill={suppliesColors.sheetBehind}
      />
      <Rect {...windowProps} y={-13} width={width - 12} height={20} />
      <Path
        d={`M12 -7h18M${width - 24} -7h12`}
        stroke={line}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <Rect width={width} height={HEIGHT} rx={2} fill={suppliesColors.sheet} />
      <Rect {...windowProps} y={5} width={width * 0.4} height={10} />
      <Rect {...windowProps} y={21} width={width * 0.48} height={13} />
      <Path
        d="M10 8.5h16M10 11.7h11M10 25.5h22M10 29.5h16"
        stroke={line}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <Rect
        x={width - 15}
        y={5}
        width={10}
        height={12}
        fill="none"
        strokeDasharray="1.6 1.2"
      />
    </G>
  );
}
