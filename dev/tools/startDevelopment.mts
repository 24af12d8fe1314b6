// An ES module, because concurrently fails when it is converted to CommonJS.
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import { requireServerPython, SERVER_DIRECTORY } from './serverPython';

const MIN_NODE_VERSION = 24;

/** Exits with one line that says what to do, before any other process adds its output. */
function checkPrerequisites(): string {
  if (parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
    throw new Error(`Node ${MIN_NODE_VERSION} or later is required, got ${process.version}.`);
  }
  const pythonPath = requireServerPython();
  const { status, stderr } = spawnSync(pythonPath, ['-m', 'dev.check_database'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return pythonPath;
}

function startProcesses(pythonPath: string): void {
  const serverArguments = process.argv.slice(2).join(' ');
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${pythonPath}" -m dev ${serverArguments}`,
        cwd: SERVER_DIRECTORY,
      },
      { name: 'memory-api', command: 'tsx dev/apiServer/main.ts' },
      { name: 'metro', command: 'react-native start --no-interactive' },
      { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
    ],
    { killOthersOn: ['failure', 'success'], padPrefix: true },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

try {
  startProcesses(checkPrerequisites());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
