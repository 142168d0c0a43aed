import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EXPORT_FORMATS, type ExportContent, type ExportFormat } from '../../../src/domain/exports';
import type { LanguageCode } from '../../../src/domain/languages';
import { getDocument } from '../../../src/storage/documentRepository';
import type { WorkflowContext } from '../../../src/workflows/context';
import { exportDocument } from '../../../src/workflows/export/exportDocument';
import { getSourceFormat } from '../../../src/workflows/export/exportPlan';
import { deleteDocument } from '../../../src/workflows/library/deleteDocument';
import { recognizeDocument } from '../../../src/workflows/recognize/recognizeDocument';
import { translateDocument } from '../../../src/workflows/translate/translateDocument';
import { importPath, parseLanguageOption, reportInput } from '../command';

interface Settings {
  outputDirectory: string;
  format: ExportFormat | 'source';
  content: ExportContent;
  targetLanguage: LanguageCode | null;
  password?: string;
}

const CONTENTS = new Map<string | undefined, ExportContent>([
  ['original', 'original'],
  ['translated', 'translated'],
  ['bilingual', 'sideBySide'],
  ['interleaved', 'interleaved'],
]);

function parseSettings(commandArguments: string[]): Settings & { inputPaths: string[] } {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      format: { type: 'string' },
      content: { type: 'string' },
      'target-language': { type: 'string' },
      password: { type: 'string' },
    },
  });
  const formats = ['source', ...EXPORT_FORMATS] as const;
  const format = formats.find((candidate) => candidate === values.format);
  const content = CONTENTS.get(values.content);
  const targetLanguage = parseLanguageOption(values['target-language']);
  const outputDirectory = values['output-directory'];
  if (!outputDirectory) throw new Error('--output-directory is required');
  if (!format) throw new Error(`--format must be one of ${formats.join(', ')}`);
  if (!content) throw new Error(`--content must be one of ${[...CONTENTS.keys()].join(', ')}`);
  if (content !== 'original' && !targetLanguage) {
    throw new Error(`--target-language is required with --content ${values.content}`);
  }
  return {
    inputPaths: positionals,
    outputDirectory,
    format,
    content,
    targetLanguage,
    password: values.password,
  };
}

/** Appends a number to `name` until its path is not in `usedPaths`, so that no input or output is replaced. */
function reserveOutputPath(directory: string, name: string, usedPaths: Set<string>): string {
  const { name: stem, ext } = path.parse(name);
  let outputPath = path.join(directory, name);
  for (let number = 2; usedPaths.has(path.resolve(outputPath)); number++) {
    outputPath = path.join(directory, `${stem} (${number})${ext}`);
  }
  usedPaths.add(path.resolve(outputPath));
  return outputPath;
}

async function exportPath(
  context: WorkflowContext,
  inputPath: string,
  settings: Settings,
  usedPaths: Set<string>,
): Promise<object> {
  const { content, targetLanguage } = settings;
  const documentId = await importPath(context, inputPath, settings.password);
  await recognizeDocument(context, documentId);
  const { sourceKind } = await context.database.read((session) => getDocument(session, documentId));
  const result = await exportDocument(context, {
    documentId,
    format: settings.format === 'source' ? getSourceFormat(sourceKind) : settings.format,
    content,
    translationId:
      content !== 'original' && targetLanguage
        ? await translateDocument(context, documentId, { targetLanguage })
        : null,
    usesExactLayout: false,
    fileName: path.parse(inputPath).name,
  });
  const outputPaths: string[] = [];
  for (const file of result.files) {
    const outputPath = reserveOutputPath(settings.outputDirectory, file.name, usedPaths);
    await writeFile(outputPath, await context.files.readFile(file.path));
    outputPaths.push(outputPath);
  }
  await context.files.deletePath(result.directory);
  await deleteDocument(context, documentId);
  const report = result.report.map(({ pageIndex, anchor, outcome, scale }) => ({
    pageIndex,
    anchor,
    outcome,
    scale,
  }));
  return { outputPath: outputPaths[0], outputPaths, report };
}

/** For JPG and PNG, `outputPath` is the first page and `outputPaths` lists them all. */
export default async function exportDocuments(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { inputPaths, ...settings } = parseSettings(commandArguments);
  await mkdir(settings.outputDirectory, { recursive: true });
  const usedPaths = new Set(inputPaths.map((inputPath) => path.resolve(inputPath)));
  for (const inputPath of inputPaths) {
    await reportInput(inputPath, () => exportPath(context, inputPath, settings, usedPaths));
  }
}
