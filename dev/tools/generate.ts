/** Writes the generated files. With `--check`, lists the stale ones and writes nothing. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { z } from 'zod';
import { engineParamsSchema } from '../../src/synth/engineParams';
import { requireServerPython, SERVER_DIRECTORY } from './serverPython';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

function runServerModule(...moduleArguments: string[]): string {
  return execFileSync(requireServerPython(), ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

function updateFile(filePath: string, content: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) {
    return;
  }
  if (options.check) {
    console.error(`${filePath} is out of date. Run \`npm run generate\`.`);
    process.exitCode = 1;
    return;
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(`Wrote ${filePath}`);
}

async function generateFiles(): Promise<void> {
  // The server validates the catalogue against this schema, so it is written first.
  const engineParamsJsonSchema = z.toJSONSchema(engineParamsSchema, { io: 'input' });
  updateFile(
    'server/catalog/engine-params.schema.json',
    `${JSON.stringify(engineParamsJsonSchema, null, 2)}\n`,
  );

  const openApiJson = runServerModule('versine.openapi');
  updateFile('server/openapi.json', openApiJson);
  const apiTypes = await openapiTypeScript(openApiJson, { defaultNonNullable: false });
  updateFile('src/api/generated/schema.ts', COMMENT_HEADER + astToString(apiTypes));

  updateFile(
    'src/catalog/generated/bundledCatalog.json',
    runServerModule('versine.catalog', 'bundle'),
  );
}

generateFiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
