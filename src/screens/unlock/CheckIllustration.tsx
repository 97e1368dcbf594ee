import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {lightPalette} from '../../theme/palette';
import {useColors} from '../../theme/theme';
import {radius, spacing} from '../../theme/tokens';

const WIDTH = 320;
const HEIGHT = 150;

// Paper keeps its light colors in the dark theme.
const {paper, ink, divider, primary, outline, moneyIn, moneyOut} = lightPalette;

const VOID_LETTERS =
  'M30 34l11 30 11-30M74 34a12 15 0 1 0 0 30a12 15 0 1 0 0-30M99 34v30M113 34v30h6a15 15 0 0 0 0-30z';

function Check({transform, isVoid}: {transform: string; isVoid: boolean}) {
  const textColor = isVoid ? divider : ink;
  return (
    <G
      transform={transform}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Rect width={176} height={88} rx={6} fill={paper} stroke={divider} />
      <Path d="M13 14h46" stroke={primary} strokeWidth={5} />
      <Path d="M12 23h32M148 14h16" stroke={divider} strokeWidth={3} />
      <Path
        d="M12 42h106M12 54h152M106 72h58"
        stroke={outline}
        strokeWidth={0.6}
      />
      <Rect x={126} y={30} width={38} height={14} rx={2} stroke={primary} />
      <Path
        d="M14 37h54M133 37h24M14 49h92"
        stroke={textColor}
        strokeWidth={2.5}
      />
      <Path
        d="M112 69c8-14 11-10 6 0c6-8 8-6 8-1c5-6 7-4 8 0c7-4 14-3 24-3"
        stroke={primary}
        strokeWidth={1.3}
      />
      <Path
        d="M12 78h24m6 0h34m6 0h18"
        stroke={textColor}
        strokeWidth={5}
        strokeDasharray="2.5 1.5"
        strokeLinecap="butt"
      />
      {isVoid && (
        <Path
          d={VOID_LETTERS}
          transform="translate(-6 -2) rotate(-8 82 49)"
          stroke={moneyOut}
          strokeWidth={6}
        />
      )}
    </G>
  );
}

function ValidCheck({transform}: {transform: string}) {
  return (
    <G transform={transform}>
      <Check transform="" isVoid={false} />
      <Circle cx={172} cy={4} r={13} fill={moneyIn} />
      <Path
        d="M166 4l4.5 4.5 8-9"
        fill="none"
        stroke={paper}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** Shows a check as it prints once unlocked, and before the purchase also as it prints now. */
export function CheckIllustration({isUnlocked}: {isUnlocked: boolean}) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.panel, {backgroundColor: colors.accentTint}]}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {isUnlocked ? (
            <ValidCheck transform="translate(46 25) scale(1.27) rotate(-2)" />
          ) : (
            <>
              <Check transform="translate(2 18) rotate(-5)" isVoid />
              <ValidCheck transform="translate(134 52) rotate(3)" />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: radius.card, padding: spacing.md},
  picture: {aspectRatio: WIDTH / HEIGHT},
});
