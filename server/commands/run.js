import { UsageError } from '../usageError.js';

/** Runs a command. A failure ends the process with its message and a non-zero exit code. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const byUser = error instanceof UsageError || String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(byUser ? error.message : error);
    process.exit(1);
  }
}
