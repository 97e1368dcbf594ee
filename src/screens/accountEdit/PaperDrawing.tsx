import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import type {Account} from '../../domain/records';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../printing/page';
import {getStockGeometry} from '../../printing/stockGeometry';
import {lightPalette} from '../../theme/palette';
import {spacing} from '../../theme/tokens';

const SHEET = {width: PAGE_WIDTH, height: PAGE_HEIGHT};
/** In points of the printed sheet. */
const CHECK_INSET = 18;
const DRAWING_SCALE = 0.12;

/** A small drawing of the chosen sheet, beside what Checkwright prints on it. */
export function PaperDrawing({
  paper,
}: {
  paper: Pick<Account, 'size' | 'format' | 'perPage'>;
}) {
  const {t} = useTranslation();
  const {slots, itemSize} = getStockGeometry(paper);
  const width = itemSize.width - 2 * CHECK_INSET;
  const height = itemSize.height - 2 * CHECK_INSET;
  const textBar = {x: 24, height: 14, fill: lightPalette.accent};
  return (
    <View style={styles.row}>
      <Svg
        width={SHEET.width * DRAWING_SCALE}
        height={SHEET.height * DRAWING_SCALE}
        viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
        <Rect
          {...SHEET}
          rx={24}
          fill={lightPalette.paper}
          stroke={lightPalette.outline}
          strokeWidth={12}
        />
        {slots.map(({x, y}) => (
          <G
            key={y}
            transform={`translate(${x + CHECK_INSET} ${y + CHECK_INSET})`}>
            <Rect
              width={width}
              height={height}
              rx={12}
              fill={lightPalette.accentTint}
              stroke={lightPalette.accent}
              strokeWidth={4}
            />
            {paper.format !== 'standard' && (
              <Rect {...textBar} y={22} width={width / 3} />
            )}
            {paper.format !== 'standard' && (
              <Rect {...textBar} y={height - 34} width={width / 1.5} />
            )}
            {paper.format === 'preprintedLined' && (
              <Rect {...textBar} y={height / 2} width={width - 48} height={6} />
            )}
          </G>
        ))}
      </Svg>
      <AppText variant="label" color="secondaryText" style={styles.hint}>
        {t(`accounts.edit.formatHints.${paper.format}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  hint: {flex: 1},
});
