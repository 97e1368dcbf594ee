import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {formatCurrency} from '../../domain/money';
import type {Transaction} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import type {PrintedJob} from '../../services/printQueue';

export function RecentJobsSection({jobs}: {jobs: PrintedJob[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();

  const describeChecks = (checks: Transaction[]) =>
    t('printing.jobName', {
      count: checks.length,
      first: checks[0]?.checkNo ?? '',
      last: checks.at(-1)?.checkNo ?? '',
    });

  // That screen asks before it prints a second copy.
  const reprintChecks = (checks: Transaction[]) =>
    navigation.navigate('PrintChecks', {
      transactionIds: checks.map(check => check.id),
    });

  function showReprintOptions(onwardChecks: Transaction[]) {
    const firstOnly = onwardChecks.slice(0, 1);
    return dialogs.showMenu(describeChecks(firstOnly), [
      {
        icon: 'replay',
        title: t('printTab.recent.reprintOne'),
        onPress: () => reprintChecks(firstOnly),
      },
      onwardChecks.length > 1 && {
        icon: 'playlist-play',
        title: t('printTab.recent.reprintOnward'),
        subtitle: describeChecks(onwardChecks),
        onPress: () => reprintChecks(onwardChecks),
      },
    ]);
  }

  const chooseCheck = (checks: Transaction[]) =>
    dialogs.showMenu(
      t('printTab.recent.chooseCheck'),
      checks.map((check, index) => ({
        title: describeChecks([check]),
        subtitle: `${check.payee} · ${formatCurrency(check.amount)}`,
        onPress: () => showReprintOptions(checks.slice(index)),
      })),
    );

  return (
    <Section
      title={t('printTab.recent.title')}
      footer={t('printTab.recent.footer')}>
      {jobs.map(({account, printedAt, checks}) => (
        <ListRow
          key={`${account.id}/${printedAt}`}
          leading={<IconBadge name="history" color="secondaryText" />}
          title={describeChecks(checks)}
          subtitle={`${account.name} · ${dayjs(printedAt).format('MMM D, h:mm A')}`}
          onPress={() =>
            checks.length > 1 ? chooseCheck(checks) : showReprintOptions(checks)
          }
        />
      ))}
    </Section>
  );
}
