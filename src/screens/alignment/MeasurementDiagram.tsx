import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {
  MARK_EDGES,
  MARK_NAMES,
  type MarkName,
} from '../../printing/alignment/alignmentMarks';
import {lightPalette} from '../../theme/palette';

const SHEET = {width: 136, height: 176};

// Where each arrow ends. The near lines are farther from the edge than on paper, to leave room for their arrows.
const ARROW_TIPS: Record<MarkName, {x: number; y: number}> = {
  A: {x: 24, y: 84},
  B: {x: 116, y: 116},
  C: {x: 54, y: 24},
  D: {x: 86, y: 154},
};

function MeasurementArrow({mark}: {mark: MarkName}) {
  const {x, y} = ARROW_TIPS[mark];
  const isHorizontal = MARK_EDGES[mark] === 'left';
  const label = isHorizontal ? {x: x + 10, y} : {x, y: y + 10};
  return (
    <G>
      <Path
        d={
          isHorizontal
            ? `M1 ${y}H${x}m-5 -4l5 4l-5 4`
            : `M${x} 1V${y}m-4 -5l4 5l4 -5`
        }
        fill="none"
        stroke={lightPalette.primary}
        strokeWidth={1.5}
      />
      <Circle cx={label.x} cy={label.y} r={8} fill={lightPalette.primary} />
      <Text
        x={label.x}
        y={label.y + 4}
        fontFamily="Roboto"
        fontSize={11}
        fontWeight="700"
        textAnchor="middle"
        fill={lightPalette.onPrimary}>
        {mark}
      </Text>
    </G>
  );
}

/** A small test page with the four distances to measure. Paper is white in both themes. */
export function MeasurementDiagram() {
  const {t} = useTranslation();
  const {A, B, C, D} = ARROW_TIPS;
  return (
    <View
      accessible
      role="img"
      aria-label={t('alignment.measure.diagram')}
      style={styles.sheet}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}>
        <Rect
          x={0.5}
          y={0.5}
          width={SHEET.width - 1}
          height={SHEET.height - 1}
          rx={3}
          fill={lightPalette.paper}
          stroke={lightPalette.outline}
        />
        <Rect
          x={A.x}
          y={C.y}
          width={B.x - A.x}
          height={D.y - C.y}
          fill="none"
          stroke={lightPalette.ink}
        />
        {MARK_NAMES.map(mark => (
          <MeasurementArrow key={mark} mark={mark} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {width: '42%', aspectRatio: SHEET.width / SHEET.height},
});
