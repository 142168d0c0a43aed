import type { WorkflowServices } from '../services/services';
import { openDatabase, type Database } from '../storage/database';
import { EngineDocuments } from './engineDocuments';

/** The first parameter of every workflow. There is one for the lifetime of the app. */
export interface WorkflowContext extends WorkflowServices {
  database: Database;
  engineDocuments: EngineDocuments;
}

export async function createWorkflowContext(services: WorkflowServices): Promise<WorkflowContext> {
  return {
    ...services,
    database: await openDatabase(await services.openSqlConnection()),
    engineDocuments: new EngineDocuments(services.engine, services.files),
  };
}
