import { existsSync } from 'node:fs';
import path from 'node:path';

/** npm runs every script from the repository root. */
export const SERVER_DIRECTORY = path.resolve('server');

/** Returns the interpreter of the server's virtual environment. Throws if it is not installed. */
export function requireServerPython(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', executable);
  if (!existsSync(pythonPath)) {
    throw new Error("The server's packages are not installed. Run `poetry -C server install`.");
  }
  return pythonPath;
}
