/** A failure that the developer can fix from its one-line message, without a stack trace. */
export class CommandError extends Error {}

/** Runs a command's `main` and turns its result or failure into the process's exit code. */
export function runCommand(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    },
  );
}
