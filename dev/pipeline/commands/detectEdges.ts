import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import type { WorkflowContext } from '../../../src/workflows/context';
import { detectPageCorners, toDrawablePhoto } from '../../../src/workflows/scan/photoPages';
import { reportInput } from '../command';

export default async function detectEdges(
  context: WorkflowContext,
  commandArguments: string[],
): Promise<void> {
  const { positionals } = parseArgs({ args: commandArguments, allowPositionals: true });
  for (const inputPath of positionals) {
    await reportInput(inputPath, async () => {
      const photoBytes = await toDrawablePhoto(context, new Uint8Array(await readFile(inputPath)));
      return { corners: await detectPageCorners(context, photoBytes) };
    });
  }
}
