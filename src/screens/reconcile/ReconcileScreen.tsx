import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import {useReconciliationQuery} from '../../store/ledgerToolsApi';
import {ReconcileChecklist} from './ReconcileChecklist';
import {StatementForm} from './StatementForm';

export function ReconcileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {accountId} = useRouteParams<'Reconcile'>();
  const query = useReconciliationQuery(accountId);
  const [isEditingStatement, setIsEditingStatement] = useState(false);
  const statement = query.data?.statement;
  useScreenHeader({
    buttons: statement && !isEditingStatement && (
      <IconButton
        icon="add"
        color="onPrimary"
        label={t('reconcile.addEntry')}
        onPress={() =>
          navigation.navigate('TransactionEdit', {
            accountId,
            date: statement.date,
          })
        }
      />
    ),
  });
  return (
    <QueryView query={query} keepsData={!statement || isEditingStatement}>
      {reconciliation =>
        reconciliation && !isEditingStatement ? (
          <ReconcileChecklist
            accountId={accountId}
            reconciliation={reconciliation}
            onEditStatement={() => setIsEditingStatement(true)}
          />
        ) : (
          <StatementForm
            accountId={accountId}
            statement={statement}
            onSaved={() => setIsEditingStatement(false)}
          />
        )
      }
    </QueryView>
  );
}
