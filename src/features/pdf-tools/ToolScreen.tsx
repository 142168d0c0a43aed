import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../design/Screen';
import { useDocument } from '../../shared/useDocument';
import { DocumentPicker } from './components/DocumentPicker';
import { QueryScreen } from './components/QueryScreen';
import { useEditableDocuments } from './hooks/useEditableDocuments';
import { useOpenTool } from './hooks/useOpenTool';
import { isToolName, type ToolName } from './toolCatalog';
import { CompressTool } from './tools/CompressTool';
import { ImagesToPdfTool } from './tools/ImagesToPdfTool';
import { MergeTool } from './tools/MergeTool';
import { PageOrganizer } from './tools/PageOrganizer';
import { SignTool } from './tools/SignTool';
import { SplitTool } from './tools/SplitTool';
import { WatermarkTool } from './tools/WatermarkTool';

/** The tools with a screen of their own for one document. */
type EditingTool = Exclude<ToolName, 'merge' | 'imagesToPdf' | 'search' | 'pdfToImages'>;

function ChoiceScreen({ tool, documentId }: { tool: ToolName; documentId?: string }): ReactElement {
  const { t } = useTranslation();
  const openTool = useOpenTool();
  const title = t(`tools.${tool}`);
  return (
    <QueryScreen title={title} query={useEditableDocuments()}>
      {(covers) =>
        tool === 'merge' ? (
          <MergeTool covers={covers} documentId={documentId} />
        ) : (
          <Screen>
            <ScreenHeader title={title} />
            <DocumentPicker
              covers={covers}
              prompt={t('tools.chooseDocument')}
              onPick={([id]) => openTool(tool, id)}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

function EditingScreen({
  tool,
  documentId,
}: {
  tool: EditingTool;
  documentId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t(`tools.${tool}`)} query={useDocument(documentId)}>
      {(source) => {
        if (tool === 'split') return <SplitTool {...source} />;
        if (tool === 'compress') return <CompressTool {...source} />;
        if (tool === 'watermark') return <WatermarkTool {...source} />;
        if (tool === 'sign') return <SignTool {...source} />;
        return <PageOrganizer tool={tool} {...source} />;
      }}
    </QueryScreen>
  );
}

export function ToolScreen(): ReactElement {
  const { tool, documentId } = useLocalSearchParams<{ tool: string; documentId?: string }>();
  if (!isToolName(tool)) return <Redirect href="/tools" />;
  if (tool === 'imagesToPdf') return <ImagesToPdfTool />;
  if (!documentId || tool === 'merge' || tool === 'search' || tool === 'pdfToImages')
    return <ChoiceScreen tool={tool} documentId={documentId} />;
  return <EditingScreen tool={tool} documentId={documentId} />;
}
