/** Runs a process's main function. A failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
