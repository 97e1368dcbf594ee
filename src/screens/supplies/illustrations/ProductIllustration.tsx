import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {CATALOG, type Sku} from '../../../domain/supplies/catalog';
import {suppliesColors} from '../../../theme/suppliesColors';
import {radius} from '../../../theme/tokens';
import {EnvelopeDrawing} from './EnvelopeDrawing';
import {SheetDrawing} from './SheetDrawing';

const SIDE_LENGTHS = {small: 48, large: 96};

interface Props {
  sku: Sku;
  variant: keyof typeof SIDE_LENGTHS;
}

/** Decorative: the text beside it names the product. */
export function ProductIllustration({sku, variant}: Props) {
  const {kind, size, perPage} = CATALOG[sku];
  const colors = suppliesColors[kind === 'depositSlips' ? 'slip' : size];
  const sideLength = SIDE_LENGTHS[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {height: sideLength, backgroundColor: colors.backdrop},
      ]}>
      <Svg width={sideLength} height={sideLength} viewBox="0 0 100 100">
        {kind === 'envelopes' ? (
          <EnvelopeDrawing size={size} />
        ) : (
          <SheetDrawing size={size} perPage={perPage ?? 3} colors={colors} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({tile: {borderRadius: radius.control}});
