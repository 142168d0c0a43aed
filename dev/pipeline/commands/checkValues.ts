import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { matchLanguageTag } from '../../../src/domain/languages';
import { checkValues } from '../../../src/domain/values/checkValues';
import type { WorkflowContext } from '../../../src/workflows/context';
import { reportInput } from '../command';

const caseSchema = z.object({
  name: z.string().optional(),
  source: z.string(),
  target: z.string(),
  sourceLanguage: z.string().default('auto'),
  targetLanguage: z.string(),
});

function checkCase(line: string): object {
  const { name, source, target, ...tags } = caseSchema.parse(JSON.parse(line));
  const targetLanguage = matchLanguageTag(tags.targetLanguage);
  if (!targetLanguage) throw new Error(`Unsupported targetLanguage "${tags.targetLanguage}"`);
  const languages = { sourceLanguage: matchLanguageTag(tags.sourceLanguage), targetLanguage };
  const warnings = checkValues(source, target, languages).map((warning) => ({
    type: warning.type,
    source: warning.source,
    target: warning.target,
  }));
  return { name, warnings };
}

export default async function checkValueCases(
  _context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { positionals } = parseArgs({ args: commandArguments, allowPositionals: true });
  for (const inputPath of positionals) {
    const lines = (await readFile(inputPath, 'utf8')).split('\n').map((line) => line.trim());
    for (const line of lines.filter(Boolean)) {
      await reportInput(inputPath, async () => checkCase(line));
    }
  }
}
