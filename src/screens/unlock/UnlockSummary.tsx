import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Columns} from '../../components/Columns';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useIsTablet} from '../../components/useIsTablet';
import {spacing} from '../../theme/tokens';
import {CheckIllustration} from './CheckIllustration';

const BENEFITS = [
  {name: 'noVoid', icon: 'print'},
  {name: 'oneTime', icon: 'all-inclusive'},
  {name: 'devices', icon: 'devices'},
] as const;

interface Props {
  isUnlocked: boolean;
  /** Shown under the benefits. */
  children?: ReactNode;
}

/** What the purchase gives. */
export function UnlockSummary({isUnlocked, children}: Props) {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const state = isUnlocked ? 'unlocked' : 'locked';
  return (
    <View style={isTablet && styles.centered}>
      <Columns
        left={<CheckIllustration isUnlocked={isUnlocked} />}
        right={
          <>
            <View aria-live="polite" style={styles.texts}>
              <AppText variant="title" role="heading">
                {t(`unlock.${state}.title`)}
              </AppText>
              <AppText color="secondaryText">
                {t(`unlock.${state}.message`)}
              </AppText>
            </View>
            <Section>
              {BENEFITS.map(({name, icon}) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`unlock.benefits.${name}.title`)}
                  subtitle={t(`unlock.benefits.${name}.detail`)}
                />
              ))}
            </Section>
            {children}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {marginVertical: 'auto'},
  texts: {gap: spacing.xs, paddingHorizontal: spacing.xs},
});
