import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {Notice} from '../../components/Notice';
import {useAction} from '../../components/useAction';
import {useAppNavigation} from '../../navigation/routes';
import type {CheckPrintStatus} from '../../services/printing/checkPrintStatus';
import {voidAndRewriteChecks} from '../../services/printing/rewriteChecks';
import {getCheckNoParameters} from './checkNoParameters';

/** Says that checks were printed before, and offers to void them and preview their replacements instead. */
export function ReprintNotice({
  status: {account, checks, printedChecks, issuedChecks},
}: {
  status: CheckPrintStatus;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {confirmAction} = useDialogs();
  const parameters = getCheckNoParameters(
    printedChecks.map(check => check.checkNo),
  );

  const [rewriteChecks] = useAction(async context => {
    const isConfirmed = await confirmAction({
      title: t('printing.rewrite.title', parameters),
      message: t('printing.rewrite.message', parameters),
      confirmLabel: t('printing.rewrite.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const replacements = await voidAndRewriteChecks(
        context,
        printedChecks.map(check => check.id),
      );
      const unprintedChecks = checks.filter(check => check.printedAt === null);
      navigation.setParams({
        transactionIds: [...unprintedChecks, ...replacements].map(
          check => check.id,
        ),
      });
    }
  });

  if (printedChecks.length === 0) {
    return null;
  }
  const isBlankStock = account.format === 'standard';
  // A VOID print on pre-printed stock has still used up the numbered paper.
  if (issuedChecks.length === 0 && isBlankStock) {
    return (
      <Notice
        tone="success"
        title={t('printing.reprint.trialTitle')}
        message={t('printing.reprint.trial')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('printing.reprint.title', parameters)}
      message={t(
        isBlankStock ? 'printing.reprint.blank' : 'printing.reprint.preprinted',
      )}
      action={{label: t('printing.rewrite.action'), onPress: rewriteChecks}}
    />
  );
}
