import { errorCode, SetupProblem } from "./errors";

/** Runs a command. What the operator can fix (a setting, a folder, a database) is told in one line. */
export function runCommand(failure: string, command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const code = errorCode(error);
    if (error instanceof SetupProblem || code) console.error(`${failure}: ${(error as Error).message || code}`);
    else console.error(error);
    process.exitCode = 1;
  });
}
