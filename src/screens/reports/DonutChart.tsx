import {useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Cents} from '../../domain/records';
import {useColors} from '../../theme/theme';
import {opacity, spacing} from '../../theme/tokens';
import {
  buildSlicePath,
  DONUT_SIZE,
  DONUT_THICKNESS,
  findArcAt,
  layOutArcs,
} from './chartGeometry';

const SLICE_GAP = 2;

interface DonutSlice {
  categoryId: string;
  amount: Cents;
  color: string;
}

interface Props {
  slices: readonly DonutSlice[];
  onSelect(categoryId: string): void;
  /** Shown in the center. */
  children: ReactNode;
}

/** Screen readers skip the slices: the list beside the chart has the same amounts and actions. */
export function DonutChart({slices, onSelect, children}: Props) {
  const colors = useColors();
  const arcs = layOutArcs(slices);
  const [touchedId, setTouchedId] = useState<string>();
  return (
    <Pressable
      testID="donutChart"
      accessible={false}
      tabIndex={-1}
      onPressIn={({nativeEvent: {locationX, locationY}}) =>
        setTouchedId(findArcAt(arcs, locationX, locationY)?.categoryId)
      }
      onPress={() => touchedId !== undefined && onSelect(touchedId)}
      style={styles.chart}>
      {({pressed}) => (
        <View style={styles.content}>
          <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
            {arcs.map(arc => (
              <Path
                key={arc.categoryId}
                d={buildSlicePath(arc)}
                fill={arc.color}
                opacity={
                  pressed && arc.categoryId === touchedId ? opacity.pressed : 1
                }
                stroke={colors.card}
                strokeWidth={arcs.length > 1 ? SLICE_GAP : 0}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
          <View style={styles.center}>{children}</View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'center', marginVertical: spacing.sm},
  // Touch coordinates are relative to the touched view, so that view must be the Pressable.
  content: {pointerEvents: 'none'},
  center: {
    position: 'absolute',
    inset: DONUT_THICKNESS + spacing.xs,
    justifyContent: 'center',
  },
});
