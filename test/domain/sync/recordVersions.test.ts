import fc from 'fast-check';
import {
  hasSameContent,
  isSameVersion,
  selectWinningRecord,
} from '../../../src/domain/sync/recordVersions';

const MONDAY = '2027-01-04T00:00:00.000Z';
const TUESDAY = '2027-01-05T00:00:00.000Z';

function buildVersion(overrides = {}) {
  return {id: 'a', updatedAt: MONDAY, deleted: false, ...overrides};
}

test('the newest updatedAt wins', () => {
  const newer = buildVersion({updatedAt: TUESDAY});

  expect(selectWinningRecord(buildVersion(), newer)).toBe(newer);
  expect(selectWinningRecord(newer, buildVersion())).toBe(newer);
});

test('a printed check beats a newer unprinted version', () => {
  const printed = buildVersion({printedAt: MONDAY});
  const edited = buildVersion({printedAt: null, updatedAt: TUESDAY});

  expect(selectWinningRecord(edited, printed)).toBe(printed);
});

test('the stored account is kept when only nextCheckNo differs', () => {
  const stored = buildVersion({nextCheckNo: 1001});

  expect(selectWinningRecord(stored, buildVersion({nextCheckNo: 1005}))).toBe(
    stored,
  );
});

test('key order does not make another version, in a split either', () => {
  expect(
    isSameVersion(buildVersion({splits: [{id: 's', amount: 5}]}), {
      splits: [{amount: 5, id: 's'}],
      ...buildVersion(),
    }),
  ).toBe(true);
});

test('content equality ignores updatedAt and no other field', () => {
  const record = buildVersion({amount: 100});

  expect(hasSameContent(record, {...record, updatedAt: TUESDAY})).toBe(true);
  expect(hasSameContent(record, {...record, amount: 101})).toBe(false);
});

test('versions converge on one winner in any arrival order', () => {
  const version = fc.record({
    id: fc.constant('a'),
    updatedAt: fc.constantFrom(MONDAY, TUESDAY),
    deleted: fc.boolean(),
    printedAt: fc.constantFrom(null, MONDAY, TUESDAY),
    payee: fc.string({maxLength: 2}),
  });
  const twoOrders = fc
    .array(version, {minLength: 2})
    .chain(versions =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray(versions, {minLength: versions.length}),
      ),
    );

  fc.assert(
    fc.property(twoOrders, ([versions, shuffled]) => {
      expect(shuffled.reduce(selectWinningRecord)).toEqual(
        versions.reduce(selectWinningRecord),
      );
    }),
  );
});
