import type {Transforms3d} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {clamp, useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../../printing/page';
import {PageView, type PageViewProps} from './PageView';

const MAX_SCALE = 6;
/** The scale to which `isZoomed` sets an unzoomed view. */
const BUTTON_SCALE = 2;

interface Zoom extends Point {
  scale: number;
}

const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

interface Props extends Pick<PageViewProps, 'elements' | 'region'> {
  isZoomed: boolean;
  onZoomedChange(isZoomed: boolean): void;
}

/** A `PageView` that zooms by pinching. It pans only while zoomed, so that the screen around it still scrolls. */
export function ZoomablePageView({
  isZoomed,
  onZoomedChange,
  ...pageProps
}: Props) {
  const zoom = useSharedValue(NO_ZOOM);
  const viewSize = useSharedValue({width: 0, height: 0});

  /** Keeps the page covering the view. */
  function setZoom({scale, x, y}: Zoom): void {
    'worklet';
    const {width, height} = viewSize.get();
    zoom.set({
      scale,
      x: clamp(x, width * (1 - scale), 0),
      y: clamp(y, height * (1 - scale), 0),
    });
  }

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(NO_ZOOM);
    } else if (zoom.get().scale === 1) {
      zoom.set({...NO_ZOOM, scale: BUTTON_SCALE});
    }
  }, [isZoomed, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const current = zoom.get();
      const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
      const ratio = scale / current.scale;
      setZoom({
        scale,
        x: focalX - (focalX - current.x) * ratio,
        y: focalY - (focalY - current.y) * ratio,
      });
    },
    onDeactivate: () => scheduleOnRN(onZoomedChange, zoom.get().scale > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      setZoom({scale, x: x + changeX, y: y + changeY});
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transform = useDerivedValue<Transforms3d>(() => {
    const {scale, x, y} = zoom.get();
    return [{translateX: x}, {translateY: y}, {scale}];
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          viewSize.set({width: layout.width, height: layout.height})
        }>
        <PageView {...pageProps} zoom={transform} />
      </View>
    </GestureDetector>
  );
}
