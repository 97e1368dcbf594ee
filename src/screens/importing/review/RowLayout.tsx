import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {useLargeTextStyle} from '../../../components/useLargeTextStyle';
import {formatDate} from '../../../domain/dates';
import type {Cents} from '../../../domain/records';
import type {FileRow} from '../../../importing/fileModel';
import {i18n} from '../../../locales/i18n';
import type {ColorName} from '../../../theme/palette';
import {spacing} from '../../../theme/tokens';
import {joinDetails} from '../importTexts';

export function getRowTitle({
  payee,
  memo,
}: Pick<FileRow, 'payee'> & {memo?: string}): string {
  return payee || memo || i18n.t('importing.review.noPayee');
}

export function describeRow(row: FileRow): string {
  return joinDetails([
    formatDate(row.date),
    row.checkNo !== null && `#${row.checkNo}`,
    row.splits
      .map(split => split.categoryName)
      .filter(Boolean)
      .join(', '),
  ]);
}

export function RowNote({color, text}: {color: ColorName; text: string}) {
  return (
    <AppText variant="label" color={color}>
      {text}
    </AppText>
  );
}

interface Props {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  details: string;
  amount?: Cents;
  /** Grays the row, for one that will not be imported. */
  isMuted?: boolean;
  /** Notes and actions under the details. */
  children?: ReactNode;
}

export function RowLayout({
  icon,
  iconColor,
  title,
  details,
  amount,
  isMuted,
  children,
}: Props) {
  const mutedColor = isMuted ? 'secondaryText' : undefined;
  const largeTextStyle = useLargeTextStyle();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText
            weight="medium"
            color={mutedColor}
            numberOfLines={2}
            style={[styles.title, largeTextStyle]}>
            {title}
          </AppText>
          {amount !== undefined && (
            <AmountText
              amount={amount}
              isSigned
              weight="medium"
              color={mutedColor}
            />
          )}
        </View>
        <RowNote color="secondaryText" text={details} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.md},
  texts: {flex: 1, gap: spacing.xs / 2},
  heading: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  title: {flexGrow: 1, flexBasis: '45%'},
});
