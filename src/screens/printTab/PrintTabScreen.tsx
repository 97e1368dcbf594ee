import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {TabHeader} from '../../components/TabHeader';
import type {PrintQueue} from '../../services/printQueue';
import {usePrintQueueQuery} from '../../store/printToolsApi';
import {PrintToolSections} from './PrintToolSections';
import {RecentJobsSection} from './RecentJobsSection';
import {WaitingChecksSection} from './WaitingChecksSection';

function PrintQueueSections({waiting, recentJobs}: PrintQueue) {
  const {t} = useTranslation();
  const title = t('printTab.waiting.title');
  return (
    <>
      {waiting.length === 0 && (
        <Section title={title}>
          <ListRow
            leading={<IconBadge name="done-all" color="moneyIn" />}
            title={t('printTab.waiting.emptyTitle')}
            subtitle={t('printTab.waiting.emptyMessage')}
          />
        </Section>
      )}
      {waiting.map((group, index) => (
        <WaitingChecksSection
          key={group.account.id}
          title={index === 0 ? title : undefined}
          {...group}
        />
      ))}
      {recentJobs.length > 0 && <RecentJobsSection jobs={recentJobs} />}
    </>
  );
}

export function PrintTabScreen() {
  const {t} = useTranslation();
  const queueQuery = usePrintQueueQuery();
  return (
    <Screen isWide>
      <TabHeader title={t('common.tabs.print')} />
      <Columns
        left={
          <QueryView query={queueQuery}>
            {queue => <PrintQueueSections {...queue} />}
          </QueryView>
        }
        right={<PrintToolSections />}
      />
    </Screen>
  );
}
