import { createContext, useContext } from 'react';

import type { Services } from '../services/services';
import type { WorkflowContext } from '../workflows/context';

export const ServicesContext = createContext<Services | null>(null);

export const WorkflowsContext = createContext<WorkflowContext | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

/** Returns the context to pass to workflows. */
export function useWorkflowContext(): WorkflowContext {
  const context = useContext(WorkflowsContext);
  if (!context) throw new Error('useWorkflowContext was called outside WorkflowsContext');
  return context;
}
