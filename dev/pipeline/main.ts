/** Runs the app's workflows from the command line. `extract-blocks` is `commands/extractBlocks.ts`. */
import path from 'node:path';

import { createNodeWorkflowContext } from '../node/nodeWorkflowContext';
import { loadSubcommand } from '../node/subcommands';
import type { Command } from './command';

async function runPipeline([commandName, ...commandArguments]: string[]): Promise<void> {
  const command = await loadSubcommand<Command>(path.join(__dirname, 'commands'), commandName);
  const context = await createNodeWorkflowContext();
  await command(context, commandArguments).finally(() => context.engineDocuments.closeIdleFiles());
}

runPipeline(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
