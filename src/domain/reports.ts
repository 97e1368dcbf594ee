import {UNCATEGORIZED_ID} from './categories';
import {groupItems} from './collections';
import {
  getPeriod,
  listPeriods,
  type DateRange,
  type Period,
  type PeriodUnit,
} from './dateRanges';
import {sumAmounts} from './money';
import type {CategoryKind, Cents} from './records';

/** Money in and money out, neither negative. The transaction's kind decides, not the category's. */
export type CashFlow = Record<CategoryKind, Cents>;

export interface CategoryMonthFlow extends CashFlow {
  categoryId: string;
  month: Period;
}

export interface PeriodFlow extends CashFlow {
  period: Period;
}

export interface CategoryShare {
  /** A live category's id or `UNCATEGORIZED_ID`. */
  categoryId: string;
  amount: Cents;
  /** Tenths of a percent. The shares of one direction sum to 1000. */
  permille: number;
}

export interface Report {
  total: CashFlow;
  /** Largest first. A category with money in and money out is in both lists. */
  shares: Record<CategoryKind, CategoryShare[]>;
  /** Oldest first, without the periods that have no money. */
  periods: Record<PeriodUnit, PeriodFlow[]>;
}

const EMPTY_FLOW: CashFlow = {income: 0, expense: 0};

export function getNetAmount({income, expense}: CashFlow): Cents {
  return income - expense;
}

export function sumFlows(flows: readonly CashFlow[]): CashFlow {
  return {
    income: flows.reduce((total, flow) => total + flow.income, 0),
    expense: flows.reduce((total, flow) => total + flow.expense, 0),
  };
}

/** Rounds by the largest remainder method, so that the shares sum to exactly 1000. */
function rankShares(
  categoryFlows: readonly [string, CashFlow][],
  direction: CategoryKind,
): CategoryShare[] {
  const parts = categoryFlows
    .map(([categoryId, flow]) => ({categoryId, amount: flow[direction]}))
    .filter(part => part.amount > 0)
    .sort((left, right) => right.amount - left.amount);
  const total = sumAmounts(parts);
  const getExactShare = ({amount}: {amount: Cents}) => (amount * 1000) / total;
  const shortfall = parts.reduce(
    (remaining, part) => remaining - Math.floor(getExactShare(part)),
    1000,
  );
  const roundedUpParts = new Set(
    [...parts]
      .sort(
        (left, right) => (getExactShare(right) % 1) - (getExactShare(left) % 1),
      )
      .slice(0, shortfall),
  );
  return parts.map(part => ({
    ...part,
    permille:
      Math.floor(getExactShare(part)) + (roundedUpParts.has(part) ? 1 : 0),
  }));
}

function sumFlowsByKey<Flow extends CashFlow>(
  flows: readonly Flow[],
  getKey: (flow: Flow) => string,
): [string, CashFlow][] {
  return [...groupItems(flows, getKey)].map(([key, group]) => [
    key,
    sumFlows(group),
  ]);
}

function sumFlowsByPeriod(
  flows: readonly CategoryMonthFlow[],
  unit: PeriodUnit,
): PeriodFlow[] {
  return sumFlowsByKey(flows, flow => getPeriod(flow.month, unit))
    .map(([period, flow]) => ({period, ...flow}))
    .sort((left, right) => (left.period < right.period ? -1 : 1));
}

/** A flow whose category is not among `liveCategoryIds` counts as uncategorized. */
export function buildReport(
  flows: readonly CategoryMonthFlow[],
  liveCategoryIds: ReadonlySet<string>,
): Report {
  const categoryFlows = sumFlowsByKey(flows, ({categoryId}) =>
    liveCategoryIds.has(categoryId) ? categoryId : UNCATEGORIZED_ID,
  );
  return {
    total: sumFlows(flows),
    shares: {
      income: rankShares(categoryFlows, 'income'),
      expense: rankShares(categoryFlows, 'expense'),
    },
    periods: {
      month: sumFlowsByPeriod(flows, 'month'),
      year: sumFlowsByPeriod(flows, 'year'),
    },
  };
}

/** Returns a flow for every period of `range`. An unbounded end stops at the outermost of `flows`. */
export function fillEmptyPeriods(
  flows: readonly PeriodFlow[],
  range: DateRange,
  unit: PeriodUnit,
): PeriodFlow[] {
  const first = range.startDate ?? flows[0]?.period;
  const last = range.endDate ?? flows[flows.length - 1]?.period;
  if (first === undefined || last === undefined) {
    return [];
  }
  const flowByPeriod = new Map(flows.map(flow => [flow.period, flow]));
  return listPeriods(getPeriod(first, unit), getPeriod(last, unit)).map(
    period => flowByPeriod.get(period) ?? {period, ...EMPTY_FLOW},
  );
}
