import { spawnSync } from 'node:child_process';
import { requireServerPython, SERVER_DIRECTORY } from './serverPython';

// Runs `python -m <arguments>` in the server's environment.
try {
  const { status } = spawnSync(requireServerPython(), ['-m', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
