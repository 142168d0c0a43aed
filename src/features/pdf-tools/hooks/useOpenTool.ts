import { useRouter } from 'expo-router';

import type { ToolName } from '../toolCatalog';

/** Returns a function that opens a tool. Without `documentId`, the tool asks for a document. */
export function useOpenTool(): (tool: ToolName, documentId?: string) => void {
  const router = useRouter();
  return (tool, documentId) => {
    if (!documentId) router.navigate({ pathname: '/tools/[tool]', params: { tool } });
    else if (tool === 'search')
      router.navigate({ pathname: '/documents/[id]', params: { id: documentId, query: '' } });
    else if (tool === 'pdfToImages')
      router.navigate({
        pathname: '/documents/[id]/export',
        params: { id: documentId, format: 'jpg' },
      });
    // `navigate` would replace the document picker, which has the same route.
    else
      router.push(
        { pathname: '/tools/[tool]', params: { tool, documentId } },
        { dangerouslySingular: (_name, params) => params.documentId?.toString() },
      );
  };
}
