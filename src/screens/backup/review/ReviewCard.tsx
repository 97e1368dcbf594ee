import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconBadge, type IconName} from '../../../components/Icon';
import type {SyncRecord} from '../../../domain/sync/protocol';
import {spacing} from '../../../theme/tokens';
import {describeRecord} from './describeRecord';

interface Props {
  record: SyncRecord;
  icon: IconName;
  explanation: string;
  children: ReactNode;
}

export function ReviewCard({record, icon, explanation, children}: Props) {
  const {title, subtitle} = describeRecord(record);
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge name={icon} color="warning" />
        <View style={styles.texts}>
          <AppText weight="medium" role="heading">
            {title}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText variant="label">{explanation}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
