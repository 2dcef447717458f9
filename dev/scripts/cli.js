import path from 'node:path';

/** Runs a command with its arguments as paths from where it was typed, and ends on a plain message if it fails. */
export async function runWithPaths(command) {
  try {
    await command(process.argv.slice(2).map((file) => path.resolve(process.env.INIT_CWD ?? '', file)));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
