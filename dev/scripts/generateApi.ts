/**
 * Writes server/openapi.json and the app's types from the server's routes.
 * With --check, it writes nothing and fails if either file is out of date.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PYTHON_PATH, REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './paths';

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync(PYTHON_PATH, ['-m', 'dev.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = astToString(await openapiTypescript(document));
  return { 'server/openapi.json': document, 'src/api/generated/schema.ts': COMMENT_HEADER + types };
}

async function generateApi(isCheck: boolean): Promise<void> {
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(REPOSITORY_DIRECTORY, relativePath);
    if (!isCheck) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} differs from the server's routes: run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

void generateApi(process.argv.includes('--check'));
