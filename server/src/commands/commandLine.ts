import path from "node:path";
import { DrizzleQueryError } from "drizzle-orm";

/** Reports a failure as a message without a stack trace, and sets the exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Its own message lists the query parameters, which can be a whole audio file.
  if (error instanceof DrizzleQueryError) return `Query failed: ${formatError(error.cause)}`;
  // A host name with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(formatError).join("; ");
  return error.cause ? `${error.message}\nCause: ${formatError(error.cause)}` : error.message;
}

/** npm runs a script in the package directory, and puts the caller's directory in INIT_CWD. */
export function getDirectoryArgument(scriptName: string): string {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) {
    throw new Error(`Usage: npm run ${scriptName} -- <directory>`);
  }
  return path.resolve(process.env.INIT_CWD ?? ".", directory);
}

/** The listeners stay registered: a signal can arrive twice, from the terminal and from npm. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on("SIGINT", () => resolve());
    process.on("SIGTERM", () => resolve());
  });
}
