import {useState} from 'react';
import {useAction} from '../../components/useAction';
import {AppError} from '../../domain/AppError';
import type {
  FileAccount,
  ImportFile,
  LayoutSettings,
} from '../../importing/fileModel';
import type {Overrides} from '../../importing/importChanges';
import {describeError} from '../../locales/describeError';
import type {ServiceContext} from '../../services/context';
import {reportUnexpectedError} from '../../services/errorReports';
import {applyImport} from '../../services/importing/applyImport';
import {
  pickImportSource,
  readImportSource,
  saveLayoutSettings,
  type ImportSource,
} from '../../services/importing/importFiles';
import type {ImportSummary} from '../../services/importing/lastImport';
import {
  reviewImport,
  type ImportReview,
} from '../../services/importing/reviewImport';

export interface OpenedFile {
  source: ImportSource;
  file: ImportFile;
}

export interface ReviewState extends OpenedFile {
  step: 'review';
  fileAccount: FileAccount;
  review: ImportReview;
  overrides: Overrides;
}

export type ImportState =
  | {step: 'start'}
  | {step: 'refused'; message: string}
  | ({step: 'noRows'} & OpenedFile)
  | ({step: 'accountChoice'} & OpenedFile)
  | ReviewState
  | {step: 'finished'; summary: ImportSummary};

export interface ImportProgress {
  task: 'reading' | 'matching' | 'saving';
  fraction: number;
}

/** The state of one import. It stays out of the store, because a file can hold 250,000 rows. */
export function useImportFlow(accountId: string) {
  const [state, setState] = useState<ImportState>({step: 'start'});
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [runTask, isBusy] = useAction(
    (context, task: (context: ServiceContext) => Promise<void>) =>
      task(context).finally(() => setProgress(null)),
  );

  async function openReview(
    context: ServiceContext,
    {source, file}: OpenedFile,
    fileAccount: FileAccount,
  ) {
    setProgress({task: 'matching', fraction: 1});
    const review = await reviewImport(context, {
      accountId,
      fileName: source.fileName,
      layoutKey: file.layoutKey,
      rows: fileAccount.rows,
    });
    const overrides = new Set<number>();
    setState({step: 'review', source, file, fileAccount, review, overrides});
  }

  async function openSource(
    context: ServiceContext,
    source: ImportSource,
    {dateOrder}: LayoutSettings = {},
    chosenAccount?: FileAccount,
  ) {
    const onProgress = (fraction: number) =>
      setProgress({task: 'reading', fraction});
    onProgress(0);
    const file = await readImportSource(context, accountId, source, {
      dateOrder,
      onProgress,
    });
    const fileAccount = file.accounts.find(
      ({name, currency}) =>
        file.accounts.length === 1 ||
        (name === chosenAccount?.name && currency === chosenAccount.currency),
    );
    if (fileAccount) {
      await openReview(context, {source, file}, fileAccount);
    } else {
      const step = file.accounts.length === 0 ? 'noRows' : 'accountChoice';
      setState({step, source, file});
    }
  }

  async function pickAndOpenSource(context: ServiceContext) {
    try {
      const source = await pickImportSource(context);
      if (source) {
        await openSource(context, source);
      }
    } catch (error) {
      reportUnexpectedError(context, error);
      setState({step: 'refused', message: describeError(error)});
    }
  }

  async function saveReview(context: ServiceContext, current: ReviewState) {
    const onProgress = (fraction: number) =>
      setProgress({task: 'saving', fraction});
    onProgress(0);
    try {
      const {review, overrides} = current;
      const summary = await applyImport(context, review, overrides, onProgress);
      setState({step: 'finished', summary});
    } catch (error) {
      if (
        error instanceof AppError &&
        error.code === 'importing.errors.reviewOutdated'
      ) {
        await openReview(context, current, current.fileAccount);
      }
      throw error;
    }
  }

  return {
    state,
    progress,
    isBusy,
    showState: setState,
    pickFile: () => runTask(pickAndOpenSource),
    chooseAccount: (opened: OpenedFile, fileAccount: FileAccount) =>
      runTask(context => openReview(context, opened, fileAccount)),
    /** Remembers `changes` for the account, and reads the file again with them. */
    changeSettings: ({source, file}: OpenedFile, changes: LayoutSettings) =>
      runTask(async context => {
        await saveLayoutSettings(context, accountId, file.layoutKey, changes);
        const chosen = state.step === 'review' ? state.fileAccount : undefined;
        await openSource(context, source, changes, chosen);
      }),
    confirmImport: (current: ReviewState) =>
      runTask(context => saveReview(context, current)),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
