import {useTranslation} from 'react-i18next';
import type {
  FileFormat,
  FileRow,
  UnreadRow,
} from '../../../importing/fileModel';
import type {SkipReason} from '../../../importing/planImport';
import {joinDetails} from '../importTexts';
import {describeRow, getRowTitle, RowLayout, RowNote} from './RowLayout';

export function UnreadRowView({
  unread,
  format,
}: {
  unread: UnreadRow;
  format: FileFormat;
}) {
  const {t} = useTranslation();
  const {position, dateText, amountText} = unread;
  return (
    <RowLayout
      icon="warning-amber"
      iconColor="warning"
      title={getRowTitle(unread)}
      details={joinDetails([
        t(`importing.position.${format}`, {position}),
        dateText,
        amountText,
      ])}>
      <RowNote
        color="warning"
        text={t(`importing.unreadReasons.${unread.reason}`, {
          dateText,
          amountText,
        })}
      />
    </RowLayout>
  );
}

export function SkippedRowView({
  row,
  reason,
}: {
  row: FileRow;
  reason: SkipReason;
}) {
  const {t} = useTranslation();
  return (
    <RowLayout
      icon="remove-circle-outline"
      iconColor="secondaryText"
      title={getRowTitle(row)}
      details={describeRow(row)}
      amount={row.amount}
      isMuted>
      <RowNote color="text" text={t(`importing.skipReasons.${reason}`)} />
    </RowLayout>
  );
}
