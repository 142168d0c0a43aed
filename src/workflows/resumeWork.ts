import type { WorkflowContext } from './context';
import { resumeRecognition } from './recognize/recognizeDocument';
import { resumeCloudRecognition } from './recognize/recognizeInCloud';
import { resumeCredits } from './credits/purchases';
import { resumeConversions } from './jobs/conversionJob';
import { resumeRetranslations } from './translate/retranslateSelection';
import { resumeTranslations } from './translate/translateDocument';

/** Each task continues whatever the database shows as unfinished, and does nothing if it is running. */
const RESUMABLE_TASKS: ((context: WorkflowContext) => Promise<void>)[] = [
  resumeRecognition,
  resumeCloudRecognition,
  resumeCredits,
  resumeTranslations,
  resumeRetranslations,
  resumeConversions,
];

/** Runs after launch, on return to the foreground and when the connection comes back. */
export function resumeWork(context: WorkflowContext): void {
  for (const resumeTask of RESUMABLE_TASKS) resumeTask(context).catch(console.error);
}
