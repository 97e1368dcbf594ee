import {useState} from 'react';
import {QueryView} from '../../components/QueryView';
import {useRouteParams} from '../../navigation/routes';
import {useAlignablePapersQuery} from '../../store/printToolsApi';
import {AlignmentForm} from './AlignmentForm';

export function PrinterAlignmentScreen() {
  const {accountId = '', paperId: initialPaperId} =
    useRouteParams<'PrinterAlignment'>() ?? {};
  const [paperId, setPaperId] = useState(initialPaperId);
  const papersQuery = useAlignablePapersQuery();
  return (
    <QueryView query={papersQuery} keepsData>
      {papers => {
        const paper =
          papers.find(({id}) => id === paperId) ??
          papers.find(({accountIds}) => accountIds.includes(accountId)) ??
          papers[0];
        return (
          paper && (
            <AlignmentForm
              papers={papers}
              paper={paper}
              onPaperChange={setPaperId}
            />
          )
        );
      }}
    </QueryView>
  );
}
