import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {useAction} from '../../components/useAction';
import {
  buildStrokePath,
  type Stroke,
} from '../../printing/images/drawnSignature';
import type {PngImage} from '../../printing/page';
import {createDrawnSignature} from '../../services/imageCapture';
import {lightPalette} from '../../theme/palette';
import {useColors} from '../../theme/theme';
import {radius, spacing} from '../../theme/tokens';

const PEN_WIDTH = 2.5;

export function SignaturePad({onDone}: {onDone(signature: PngImage): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [acceptSignature] = useAction(async () =>
    onDone(createDrawnSignature(strokes)),
  );
  // With no minimum distance the pad takes the touch before the sheet around it can scroll.
  const penGesture = usePanGesture({
    testID: 'signaturePad',
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({x, y}) => setStrokes(current => [...current, [{x, y}]]),
    onUpdate: ({x, y}) =>
      setStrokes(current => [
        ...current.slice(0, -1),
        [...(current.at(-1) ?? []), {x, y}],
      ]),
  });
  return (
    <>
      <GestureDetector gesture={penGesture}>
        <View
          accessible
          role="img"
          aria-label={t('images.pad.label')}
          collapsable={false}
          style={styles.pad}>
          <View style={styles.line}>
            <AppText variant="caption" selectable={false} style={styles.prompt}>
              {t('images.pad.prompt')}
            </AppText>
          </View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Path
              d={buildStrokePath(strokes)}
              fill="none"
              stroke={colors.ink}
              strokeWidth={PEN_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      <ButtonRow>
        <AppButton
          variant="secondary"
          title={t('images.pad.clear')}
          disabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
        <AppButton title={t('images.pad.use')} onPress={acceptSignature} />
      </ButtonRow>
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pad: {
    aspectRatio: 2,
    justifyContent: 'flex-end',
    backgroundColor: colors.paper,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  line: {
    margin: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: lightPalette.outline,
  },
  // The paper is white in both themes.
  prompt: {color: lightPalette.secondaryText},
}));
