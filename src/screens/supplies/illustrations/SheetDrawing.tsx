import {G, Path, Rect} from 'react-native-svg';
import type {CheckSize, ChecksPerPage} from '../../../domain/records';
import {PAGE_HEIGHT, PAGE_WIDTH, type Box} from '../../../printing/page';
import {
  getStockGeometry,
  listSlotBounds,
} from '../../../printing/stockGeometry';
import {suppliesColors, type StockColors} from '../../../theme/suppliesColors';

// All lengths are points on a Letter sheet.
const PANEL_INSET = 26;
const WAVE_LENGTH = 76;
const WAVE_OFFSETS = [0.3, 0.5, 0.7];
const SHEET_PROPS = {
  width: PAGE_WIDTH,
  height: PAGE_HEIGHT,
  rx: 18,
  stroke: suppliesColors.edge,
  strokeWidth: 7,
};

/** The tinted area of one check or slip, with a security pattern and no text, because the paper is blank. */
function Panel({slot, colors}: {slot: Box; colors: StockColors}) {
  const x = slot.x + PANEL_INSET;
  const y = slot.y + PANEL_INSET;
  const width = slot.width - 2 * PANEL_INSET;
  const height = slot.height - 2 * PANEL_INSET;
  const waveCount = Math.floor(width / WAVE_LENGTH) - 1;
  const waveStart = x + (width - waveCount * WAVE_LENGTH) / 2;
  const wave = `q${WAVE_LENGTH / 2} -30 ${WAVE_LENGTH} 0${` t${WAVE_LENGTH} 0`.repeat(waveCount - 1)}`;
  return (
    <G stroke={colors.line} strokeWidth={7}>
      <Rect {...{x, y, width, height}} rx={10} fill={colors.fill} />
      <Path
        d={WAVE_OFFSETS.map(
          offset => `M${waveStart} ${y + height * offset}${wave}`,
        ).join('')}
        fill="none"
        opacity={0.45}
      />
    </G>
  );
}

function buildPerforationPath(slots: Box[]): string {
  return slots
    .map(({x, y, height}) => {
      const stubEdge = x > 0 ? `M${x} ${y}v${height}` : '';
      return `M0 ${y + height}H${PAGE_WIDTH}${stubEdge}`;
    })
    .join('');
}

interface Props {
  size: CheckSize;
  perPage: ChecksPerPage;
  colors: StockColors;
}

/** A stack of sheets, drawn from the geometry that the app prints with, in a 100 × 100 box. */
export function SheetDrawing({size, perPage, colors}: Props) {
  const slots = listSlotBounds(getStockGeometry({size, perPage}));
  const hasVoucherStubs = size === 'business' && perPage === 1;
  const perforatedSlots = hasVoucherStubs
    ? listSlotBounds(getStockGeometry({size, perPage: 3})).slice(0, 2)
    : slots;
  return (
    <G transform="translate(20 11) scale(0.098)">
      <Rect
        {...SHEET_PROPS}
        fill={suppliesColors.sheetBehind}
        transform={`rotate(7 ${PAGE_WIDTH / 2} ${PAGE_HEIGHT * 0.7})`}
      />
      <Rect {...SHEET_PROPS} fill={suppliesColors.sheet} />
      {slots.map(slot => (
        <Panel key={slot.y} slot={slot} colors={colors} />
      ))}
      <Path
        d={buildPerforationPath(perforatedSlots)}
        stroke={suppliesColors.edge}
        strokeWidth={7}
        strokeDasharray="20 16"
      />
    </G>
  );
}
