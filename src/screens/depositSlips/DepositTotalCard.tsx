import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/form/FieldError';
import {useFormField} from '../../components/form/useFormField';
import type {DepositSlipFields} from '../../domain/schemas/depositSlipSchema';
import {describeSlipContents} from './describeSlipContents';

export function DepositTotalCard({slip}: {slip: DepositSlipFields}) {
  const {t} = useTranslation();
  const {viewRef, error} = useFormField('total');
  const isComputable = Number.isSafeInteger(slip.total);
  const contents =
    slip.total === 0
      ? t('depositSlips.form.emptyHint')
      : describeSlipContents(slip);
  return (
    <Card>
      <View ref={viewRef} collapsable={false} style={styles.content}>
        <AppText variant="label" weight="medium" color="secondaryText">
          {t('depositSlips.form.total')}
        </AppText>
        {isComputable ? (
          <AmountText
            variant="display"
            amount={slip.total}
            color={slip.total > 0 ? 'moneyIn' : 'secondaryText'}
          />
        ) : (
          <AppText variant="display" color="secondaryText">
            —
          </AppText>
        )}
        <AppText variant="label" color="secondaryText" align="center">
          {isComputable ? contents : t('depositSlips.form.invalidHint')}
        </AppText>
        <FieldError error={error} align="center" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({content: {alignItems: 'center'}});
