import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DATE_RANGE_PRESETS,
  getPeriod,
  getPeriodRange,
  getPresetRange,
  type DateRange,
  type DateRangePreset,
} from '../domain/dateRanges';
import type {LedgerScope} from '../services/ledgerScope';
import {useAccountSummariesQuery} from '../store/ledgerApi';
import {useDialogs} from './dialogs/useDialogs';
import {useToday} from './useToday';

const RANGE_CHOICES = [...DATE_RANGE_PRESETS, 'custom'] as const;

export const RANGE_ENDS = ['startDate', 'endDate'] as const;

/** Holds the account and the dates that the user picks for a report or an export. */
export function useLedgerScope(
  initialPreset: DateRangePreset,
  initialAccountId?: string,
) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const {data: summaries} = useAccountSummariesQuery();
  const [accountId, setAccountId] = useState(initialAccountId ?? null);
  const [dates, setDates] = useState<DateRangePreset | Required<DateRange>>(
    initialPreset,
  );

  const accounts = summaries?.map(summary => summary.account) ?? [];
  const account = accounts.find(({id}) => id === accountId);
  const rangeChoice = typeof dates === 'string' ? dates : 'custom';
  const customRange = typeof dates === 'string' ? null : dates;
  const scope: LedgerScope = {
    ...(typeof dates === 'string' ? getPresetRange(dates, today) : dates),
    // A selected account that has since been deleted gives way to all accounts.
    accountId: summaries ? account?.id : initialAccountId,
  };

  async function chooseAccount() {
    const choice = await dialogs.chooseValue(
      t('common.account'),
      [
        {value: null, title: t('common.allAccounts')},
        ...accounts.map(({id, name}) => ({value: id, title: name})),
      ],
      scope.accountId ?? null,
    );
    if (choice !== undefined) {
      setAccountId(choice);
    }
  }

  async function chooseRange() {
    const choice = await dialogs.chooseValue(
      t('reports.scope.dates'),
      RANGE_CHOICES.map(value => ({
        value,
        title: t(`reports.scope.ranges.${value}`),
      })),
      rangeChoice,
    );
    if (choice === 'custom') {
      setDates({
        startDate:
          scope.startDate ?? getPeriodRange(getPeriod(today, 'year')).startDate,
        endDate: scope.endDate ?? today,
      });
    } else if (choice) {
      setDates(choice);
    }
  }

  /** Moving one end past the other moves both. */
  async function pickRangeEnd(end: (typeof RANGE_ENDS)[number]) {
    const date = await dialogs.pickDate(
      t(`reports.scope.${end}`),
      scope[end] ?? today,
    );
    if (date && customRange) {
      const range = {...customRange, [end]: date};
      setDates(
        range.startDate <= range.endDate
          ? range
          : {startDate: date, endDate: date},
      );
    }
  }

  return {
    scope,
    customRange,
    hasAccounts: accounts.length > 0,
    accountLabel: account?.name ?? t('common.allAccounts'),
    rangeLabel: t(`reports.scope.ranges.${rangeChoice}`),
    chooseAccount,
    chooseRange,
    pickRangeEnd,
    selectAllTime: () => setDates('allTime'),
  };
}

export type LedgerScopeState = ReturnType<typeof useLedgerScope>;
