import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {JobPreviewBody} from '../../components/printing/JobPreviewBody';
import {QueryView} from '../../components/QueryView';
import {SegmentedControl} from '../../components/SegmentedControl';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import {SLIP_FORMATS} from '../../printing/depositSlip/slipPaper';
import {recordDepositSlip} from '../../services/depositSlips';
import {
  printDepositSlip,
  type SlipJobRequest,
} from '../../services/printing/printDepositSlip';
import {
  useDepositSlipQuery,
  useSlipJobPreviewQuery,
} from '../../store/printToolsApi';
import {PrintRefusal} from '../printPreview/PrintRefusal';

function UnrecordedNotice({slipId}: {slipId: string}) {
  const {t} = useTranslation();
  const {data: summary} = useDepositSlipQuery(slipId);
  const [recordSlip] = useAction(async context => {
    await recordDepositSlip(context, slipId);
    showToast(t('depositSlips.register.added'));
  });
  return summary?.deposit === null ? (
    <Notice
      tone="warning"
      message={t('depositSlips.register.missing')}
      action={{label: t('depositSlips.register.record'), onPress: recordSlip}}
    />
  ) : null;
}

export function DepositSlipPreviewScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {slipId} = useRouteParams<'DepositSlipPreview'>();
  const [request, setRequest] = useState<SlipJobRequest>({slipId});
  const previewQuery = useSlipJobPreviewQuery(request);
  if (previewQuery.error) {
    return (
      <PrintRefusal error={previewQuery.error} onRetry={previewQuery.refetch} />
    );
  }
  return (
    <QueryView query={previewQuery}>
      {preview => {
        const {format, feed, paper, slipCount} = preview;
        return (
          <JobPreviewBody
            preview={preview}
            isStale={previewQuery.currentData === undefined}
            paperDescription={t(`depositSlips.papers.${format}`)}
            onFeedChange={nextFeed =>
              setRequest({slipId, format, feed: nextFeed})
            }
            notices={
              <>
                <SegmentedControl
                  label={t('depositSlips.preview.format')}
                  options={SLIP_FORMATS.map(value => ({
                    value,
                    label: t(`depositSlips.preview.formats.${value}`),
                  }))}
                  value={format}
                  onChange={nextFormat =>
                    setRequest({slipId, format: nextFormat})
                  }
                />
                {slipCount > 1 && (
                  <Notice
                    message={t('depositSlips.preview.continued', {slipCount})}
                  />
                )}
                <UnrecordedNotice slipId={slipId} />
              </>
            }
            onAlign={() =>
              navigation.navigate('PrinterAlignment', {paperId: paper.id})
            }
            onPrint={(context, interaction) =>
              printDepositSlip(context, {slipId, format, feed}, interaction)
            }
            onSubmitted={() => navigation.goBack()}
          />
        );
      }}
    </QueryView>
  );
}
