// Defined by the engine and by `runOnHermes`.
declare const print: (line: string) => void;
declare const hermesInput: never;

/** Starts the line of output that holds the entry's outcome as JSON. */
export const OUTCOME_PREFIX = 'HERMES_OUTCOME ';

export type HermesOutcome<Result> = {result: Result} | {error: string};

/** An entry file calls this once. `main` receives the input of `runOnHermes`, and its result must be JSON. */
export async function runHermesEntry<Input, Result>(
  main: (input: Input) => Result | Promise<Result>,
): Promise<void> {
  let outcome: HermesOutcome<Result>;
  try {
    outcome = {result: await main(hermesInput)};
  } catch (error) {
    outcome = {error: (error instanceof Error && error.stack) || String(error)};
  }
  print(OUTCOME_PREFIX + JSON.stringify(outcome));
}
