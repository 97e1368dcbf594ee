import type {AccountSummary} from '../../services/accounts';
import {RegisterCalendar} from '../calendar/RegisterCalendar';
import type {RegisterView} from './RegisterButtons';
import {RegisterList} from './RegisterList';

export function RegisterContent({
  summary,
  view,
}: {
  summary: AccountSummary;
  view: RegisterView;
}) {
  return view === 'list' ? (
    <RegisterList summary={summary} />
  ) : (
    <RegisterCalendar accountId={summary.account.id} />
  );
}
