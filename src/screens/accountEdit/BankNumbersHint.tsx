import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PageView} from '../../components/printing/PageView';
import {
  findPersonalMicrLine,
  layOutMicrLine,
  MICR_PITCH,
} from '../../printing/micrLine';
import {getStockGeometry} from '../../printing/stockGeometry';
import {sizes, spacing} from '../../theme/tokens';

const CHECK_SIZE = getStockGeometry({size: 'personal', perPage: 1}).itemSize;
const EXAMPLE_LINE = findPersonalMicrLine(
  {routing: '123456780', accountNo: '0012345678', checkNo: 1001},
  'serialLast',
);
const ELEMENTS = EXAMPLE_LINE ? [layOutMicrLine(EXAMPLE_LINE, CHECK_SIZE)] : [];

// Each field's width in MICR positions, with the blank that follows it.
const FIELDS = [
  {labelKey: 'accounts.edit.routingShort', positionCount: 12},
  {labelKey: 'accounts.edit.accountNoShort', positionCount: 12},
  {labelKey: 'accounts.edit.checkNoShort', positionCount: 6},
] as const;
const REGION = {
  x: 2 * MICR_PITCH,
  y: CHECK_SIZE.height - 35,
  width: 30 * MICR_PITCH,
  height: 26,
};

/** Shows where the routing and account numbers are on the bottom line of a check. */
export function BankNumbersHint() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <AppText variant="label" color="secondaryText">
        {t('accounts.edit.numbersHint')}
      </AppText>
      <View aria-hidden style={styles.diagram}>
        <PageView elements={ELEMENTS} region={REGION} />
        <View style={styles.labels}>
          {FIELDS.map(({labelKey, positionCount}) => (
            <View key={labelKey} style={{flex: positionCount}}>
              <View style={styles.bracket} />
              <AppText
                variant="caption"
                weight="medium"
                color="accent"
                align="center"
                allowFontScaling={false}>
                {t(labelKey)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hint: {padding: spacing.lg, gap: spacing.sm},
  diagram: {maxWidth: sizes.dialog, gap: spacing.xs},
  labels: {flexDirection: 'row'},
  bracket: {
    height: spacing.xs,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.accent,
  },
}));
