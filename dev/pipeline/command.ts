import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { toAppError } from '../../src/domain/errors';
import { isLanguageCode, type LanguageCode } from '../../src/domain/languages';
import type { WorkflowContext } from '../../src/workflows/context';
import { importDocument } from '../../src/workflows/import/importDocument';
import { createMemoryFile } from '../memory/memoryServices';

/** A module in `commands/` exports one of these as its default. It parses its own arguments. */
export type Command = (context: WorkflowContext, commandArguments: string[]) => Promise<void>;

function printJsonLine(value: object): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

/** Prints one line: `inputPath` with the fields that `run` returns, or with its error code. */
export async function reportInput(inputPath: string, run: () => Promise<object>): Promise<void> {
  const startTime = performance.now();
  try {
    const fields = await run();
    printJsonLine({ inputPath, durationMs: Math.round(performance.now() - startTime), ...fields });
  } catch (error) {
    const { code, message } = toAppError(error);
    console.error(`${inputPath}:`, code === 'unexpected' ? error : message);
    printJsonLine({ inputPath, errorCode: code });
    process.exitCode = 1;
  }
}

export function parseLanguageOption(value: string | undefined): LanguageCode | null {
  if (value === undefined) return null;
  if (!isLanguageCode(value)) throw new Error(`Unsupported language "${value}"`);
  return value;
}

/** Imports the file at `inputPath` without a size limit, and returns the document's id. */
export async function importPath(
  context: WorkflowContext,
  inputPath: string,
  password?: string,
): Promise<string> {
  const file = createMemoryFile(
    path.basename(inputPath),
    new Uint8Array(await readFile(inputPath)),
  );
  return importDocument(context, [file], { maxFileBytes: Infinity, password });
}
