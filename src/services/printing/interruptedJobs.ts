import type {Transaction} from '../../domain/records';
import {createId, defineContextState, type ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';
import {reportUnexpectedError} from '../errorReports';

/** The launch of the app in which a check's job began, by transaction id. An entry outlives its job only if the app is killed. */
const openJobsSetting = defineDeviceSetting<Record<string, string>>(
  'openPrintJobs',
  {},
);

const getLaunchId = defineContextState(createId);

export function markJobOpen(
  context: ServiceContext,
  checks: readonly Transaction[],
): Promise<void> {
  const entries = Object.fromEntries(
    checks.map(({id}) => [id, getLaunchId(context)]),
  );
  return openJobsSetting.update(context, openJobs => ({
    ...entries,
    ...openJobs,
  }));
}

/** Never rejects, so that it cannot replace the job's result. The entries of earlier launches stay. */
export function markJobClosed(context: ServiceContext): Promise<void> {
  return openJobsSetting
    .update(context, openJobs =>
      Object.fromEntries(
        Object.entries(openJobs).filter(
          ([, launchId]) => launchId !== getLaunchId(context),
        ),
      ),
    )
    .catch(error => reportUnexpectedError(context, error));
}

/** Returns those of `checks` that may exist on paper although they are not marked printed. */
export async function filterInterruptedChecks<Check extends Transaction>(
  context: ServiceContext,
  checks: readonly Check[],
): Promise<Check[]> {
  const openJobs = await openJobsSetting.read(context);
  return checks.filter(
    ({id, printedAt}) =>
      printedAt === null &&
      id in openJobs &&
      openJobs[id] !== getLaunchId(context),
  );
}
