import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {saveRecords} from '../src/database/recordQueries';
import {isPersonalStandard} from '../src/domain/accountRules';
import {AppError} from '../src/domain/AppError';
import {parseBackupFile} from '../src/domain/backup/parseBackupFile';
import {decodeText} from '../src/domain/decodeText';
import {RECORD_TYPES} from '../src/domain/records';
import {describeError} from '../src/locales/describeError';
import {createServiceContext} from '../src/services/context';
import {entitlementSetting} from '../src/services/entitlement';
import {previewChecks, printChecks} from '../src/services/printing/printChecks';
import {createFakeAdapters} from '../test/fakes/fakeAdapters';

const USAGE =
  'Usage: npm run -s dev:render -- BACKUP_FILE OUTPUT_PDF [--start-slot 1|2|3] [--locked]';

function parseOptions() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'start-slot': {type: 'string', default: '1'},
      locked: {type: 'boolean', default: false},
    },
  });
  const [backupPath, outputPath, ...extraArguments] = positionals;
  if (
    !backupPath ||
    !outputPath ||
    extraArguments.length > 0 ||
    !/^[123]$/.test(values['start-slot'])
  ) {
    throw new Error(USAGE);
  }
  // npm runs a script in the project's root; INIT_CWD is where the user typed the command.
  const resolvePath = (filePath: string) =>
    path.resolve(process.env.INIT_CWD ?? '', filePath);
  return {
    backupPath: resolvePath(backupPath),
    outputPath: resolvePath(outputPath),
    startSlot: Number(values['start-slot']),
    isLocked: values.locked,
  };
}

/** Prints the recorded checks of the backup's first account, through the services that the app uses. */
async function renderChecks(): Promise<void> {
  const {backupPath, outputPath, startSlot, isLocked} = parseOptions();
  const {records} = await parseBackupFile(
    decodeText(await readFile(backupPath)),
  );
  const account = records.account.find(candidate => !candidate.deleted);
  if (!account) {
    throw new Error('The backup file has no account.');
  }
  if (isPersonalStandard(account) && account.micrOrder === null) {
    // The app asks the user at this point; a script cannot.
    console.error('The account has no micrOrder; using serialFirst.');
    account.micrOrder = 'serialFirst';
  }
  const checks = records.transaction.filter(
    ({accountId, kind, state, deleted}) =>
      accountId === account.id &&
      kind === 'check' &&
      state === 'recorded' &&
      !deleted,
  );

  const context = await createServiceContext({
    ...(await createFakeAdapters()),
    printer: {
      printPdf: ({pdfBytes}) =>
        writeFile(outputPath, pdfBytes).then(() => 'submitted'),
    },
  });
  await entitlementSetting.write(context, {
    unlocked: !isLocked,
    checkedAt: null,
  });
  await context.database.write(async sql => {
    for (const type of RECORD_TYPES) {
      await saveRecords(sql, type, records[type]);
    }
  });

  const preview = await previewChecks(context, {
    transactionIds: checks.map(check => check.id),
    // Paper with one check a sheet has only the top slot.
    feed: {
      startSlotIndex: Math.min(startSlot, account.perPage) - 1,
      isTorn: false,
    },
  });
  await printChecks(context, preview, {
    confirmPrinted: async () => true,
    confirmRetry: async () => false,
  });
}

renderChecks().catch((error: Error) => {
  console.error(
    error instanceof AppError ? describeError(error) : error.message,
  );
  process.exitCode = 1;
});
