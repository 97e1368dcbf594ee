import {makeStyles} from '@rneui/themed';
import {
  Canvas,
  Group,
  Picture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import type {Box, PageElement} from '../../printing/page';
import {readRegionText} from '../../printing/pageText';
import {Notice} from '../Notice';
import {recordPicture} from './recordPicture';
import {usePrintFonts} from './usePrintFonts';

export interface PageViewProps {
  elements: readonly PageElement[];
  /** The part of the page to show, in points. It fills the available width. */
  region: Box;
  /** Applied in the view's own coordinates. */
  zoom?: DerivedValue<Transforms3d>;
  style?: StyleProp<ViewStyle>;
}

/** Draws part of a page on white paper. Screen readers hear its text. */
export function PageView({elements, region, zoom, style}: PageViewProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fonts, hasFailed} = usePrintFonts();
  const [viewWidth, setViewWidth] = useState(0);
  const picture = useMemo(
    () => fonts && recordPicture(elements, region, fonts),
    [elements, region, fonts],
  );
  if (hasFailed) {
    return <Notice tone="danger" message={t('printing.viewer.failed')} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={readRegionText(elements, region)}
      onLayout={event => setViewWidth(event.nativeEvent.layout.width)}
      style={[
        styles.paper,
        {aspectRatio: region.width / region.height},
        style,
      ]}>
      {picture && viewWidth > 0 && (
        <Canvas style={StyleSheet.absoluteFill}>
          <Group transform={zoom}>
            <Group transform={[{scale: viewWidth / region.width}]}>
              <Picture picture={picture} />
            </Group>
          </Group>
        </Canvas>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  paper: {
    width: '100%',
    backgroundColor: colors.paper,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
