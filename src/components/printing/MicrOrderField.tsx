import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MICR_ORDERS, type MicrOrder} from '../../domain/records';
import {
  MICR_PITCH,
  findPersonalMicrLine,
  layOutMicrLine,
  type MicrLine,
  type MicrNumbers,
} from '../../printing/micrLine';
import {getStockGeometry} from '../../printing/stockGeometry';
import {radius, sizes, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {FieldError} from '../form/FieldError';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {PageView} from './PageView';

const CHECK_SIZE = getStockGeometry({size: 'personal', perPage: 1}).itemSize;
/** The longest line on a personal check, with a margin. */
const STRIP_REGION = {
  x: MICR_PITCH / 2,
  y: CHECK_SIZE.height - 35,
  width: 34 * MICR_PITCH,
  height: 26,
};
/** Shown for the numbers that the user has not typed yet. */
const EXAMPLE_NUMBERS: MicrNumbers = {
  routing: '000000000',
  accountNo: '00000000',
  checkNo: 1001,
};

interface Props extends MicrNumbers {
  value: MicrOrder | null;
  onChange(order: MicrOrder): void;
  error?: string;
}

function MicrStrip({line}: {line: MicrLine}) {
  const styles = useStyles();
  return (
    <PageView
      elements={[layOutMicrLine(line, CHECK_SIZE)]}
      region={STRIP_REGION}
      style={styles.strip}
    />
  );
}

/** Draws both orders of a personal check's MICR line with the user's numbers. It is one row of a `Section`. */
export function MicrOrderField({
  routing,
  accountNo,
  checkNo,
  value,
  onChange,
  error,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const numbers = {
    routing:
      routing.length === EXAMPLE_NUMBERS.routing.length
        ? routing
        : EXAMPLE_NUMBERS.routing,
    accountNo: accountNo || EXAMPLE_NUMBERS.accountNo,
    checkNo: checkNo || EXAMPLE_NUMBERS.checkNo,
  };
  return (
    <View
      role="radiogroup"
      aria-label={t('printing.micrOrder.question')}
      style={styles.field}>
      <AppText>{t('printing.micrOrder.question')}</AppText>
      {MICR_ORDERS.map(order => {
        const line = findPersonalMicrLine(numbers, order);
        const isSelected = order === value;
        const label = t(`printing.micrOrder.${order}`);
        return (
          <Touchable
            key={order}
            role="radio"
            aria-label={label}
            accessibilityHint={line?.text ?? t('printing.micrOrder.tooLong')}
            aria-checked={isSelected}
            onPress={() => onChange(order)}
            style={[styles.option, isSelected && styles.selected]}>
            <View style={styles.heading}>
              <Icon
                name={
                  isSelected ? 'radio-button-checked' : 'radio-button-unchecked'
                }
                size="md"
                color={isSelected ? 'accent' : 'secondaryText'}
              />
              <AppText variant="label" weight="medium" style={styles.label}>
                {label}
              </AppText>
            </View>
            {line ? (
              <MicrStrip line={line} />
            ) : (
              <AppText variant="label" color="warning">
                {t('printing.micrOrder.tooLong')}
              </AppText>
            )}
          </Touchable>
        );
      })}
      <FieldError error={error} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {gap: spacing.md, padding: spacing.lg},
  option: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  strip: {maxWidth: sizes.dialog},
}));
