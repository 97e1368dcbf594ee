import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {TONES, type Tone} from './tones';

export function Badge({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  const colors = useColors();
  const {color, tint} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[tint]}]}>
      <AppText variant="caption" weight="medium" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {borderRadius: spacing.xs, paddingHorizontal: 6, paddingVertical: 1},
});
