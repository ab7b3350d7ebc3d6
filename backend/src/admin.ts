import { runCommand } from './cli/commands.ts';
import { databaseFailure } from './db/failures.ts';

try {
  console.log(await runCommand(process.argv.slice(2), process.env));
} catch (error) {
  const { code, message } = databaseFailure(error) ?? (error as NodeJS.ErrnoException);
  console.error(message || code);
  process.exit(1);
}
