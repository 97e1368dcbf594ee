import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {Notice} from '../../components/Notice';
import {JobPreviewBody} from '../../components/printing/JobPreviewBody';
import {MicrOrderQuestion} from '../../components/printing/MicrOrderQuestion';
import {QueryView} from '../../components/QueryView';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {Account} from '../../domain/records';
import type {BlankJobFields} from '../../domain/schemas/blankJobSchema';
import {i18n} from '../../locales/i18n';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import type {SheetFeed} from '../../printing/pagination';
import {
  describeBlankJob,
  printBlanks,
  type NumberOverlap,
} from '../../services/printing/printBlanks';
import {useAccountSummaryQuery} from '../../store/ledgerApi';
import {useBlankJobPreviewQuery} from '../../store/printToolsApi';
import {PrintRefusal} from '../printPreview/PrintRefusal';
import {describeBlankPaper} from './describeBlankPaper';
import {MicrPaperNotice} from './MicrPaperNotice';

function describeOverlap(
  {usedCheckNos, isBelowNextCheckNo}: NumberOverlap,
  {nextCheckNo}: Account,
): string | null {
  const [firstCheckNo] = usedCheckNos;
  if (firstCheckNo !== undefined) {
    return i18n.t('bulkPrint.overlap.used', {
      count: usedCheckNos.length,
      firstCheckNo,
    });
  }
  return isBelowNextCheckNo
    ? i18n.t('bulkPrint.overlap.belowNext', {nextCheckNo})
    : null;
}

function BlankJobPreview({
  account,
  fields,
}: {
  account: Account;
  fields: BlankJobFields;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {confirmAction} = useDialogs();
  const [feed, setFeed] = useState<SheetFeed>();
  const previewQuery = useBlankJobPreviewQuery({...fields, feed});
  const confirmOverlap = (message: string) =>
    confirmAction({
      title: t('bulkPrint.overlap.confirmTitle'),
      message,
      confirmLabel: t('bulkPrint.overlap.confirm'),
    });
  if (previewQuery.error) {
    return (
      <PrintRefusal error={previewQuery.error} onRetry={previewQuery.refetch} />
    );
  }
  return (
    <QueryView query={previewQuery}>
      {preview => {
        const overlap = describeOverlap(preview.overlap, account);
        return (
          <JobPreviewBody
            preview={preview}
            isStale={previewQuery.currentData === undefined}
            paperDescription={describeBlankPaper(account, fields)}
            onFeedChange={setFeed}
            notices={
              <>
                {overlap && (
                  <Notice
                    tone="danger"
                    title={t('bulkPrint.overlap.title')}
                    message={overlap}
                  />
                )}
                <MicrPaperNotice />
              </>
            }
            onAlign={() =>
              navigation.navigate('PrinterAlignment', {
                paperId: preview.paper.id,
              })
            }
            onPrint={async (context, interaction) =>
              !overlap || (await confirmOverlap(overlap))
                ? printBlanks(context, preview, interaction)
                : 'cancelled'
            }
            onSubmitted={() => navigation.popToTop()}
          />
        );
      }}
    </QueryView>
  );
}

export function BulkPreviewScreen() {
  const fields = useRouteParams<'BulkPreview'>();
  const summaryQuery = useAccountSummaryQuery(fields.accountId);
  useScreenHeader({title: describeBlankJob(fields)});
  return (
    <QueryView query={summaryQuery}>
      {({account}) =>
        fields.kind === 'checks' &&
        account.size === 'personal' &&
        account.micrOrder === null ? (
          <MicrOrderQuestion account={account} checkNo={fields.startNo} />
        ) : (
          <BlankJobPreview account={account} fields={fields} />
        )
      }
    </QueryView>
  );
}
