import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { Screen, ScreenHeader } from '../../../design/Screen';
import { Slider } from '../../../design/Slider';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import type { ImagePlacement } from '../../../domain/engine/pdfToolsApi';
import { getBoxWidth, type Box } from '../../../domain/geometry';
import { useWorkflowContext } from '../../../shared/appContext';
import { PageNavigator } from '../../../shared/PageNavigator';
import type { DocumentWithPages } from '../../../shared/useDocument';
import type { SignatureRecord } from '../../../storage/schema/signatures';
import { signDocument } from '../../../workflows/pdfTools/editPdf';
import { saveEditedPdf } from '../../../workflows/pdfTools/saveEditedPdf';
import { PagePreview } from '../components/PagePreview';
import { PlacedSignature } from '../components/PlacedSignature';
import { SaveBar } from '../components/SaveBar';
import { SignatureEditor } from '../components/SignatureEditor';
import { createSignatureBox, MIN_WIDTH_FRACTION, moveBox, resizeBox } from '../signatureBox';

const STEP_COUNT = 2;
const WIDTH_PERCENT_RANGE = { min: 100 * MIN_WIDTH_FRACTION, max: 100, step: 1 };

function StepBadge({ number }: { number: number }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('tools.step', { number, total: STEP_COUNT })} />;
}

interface PlacementStepProps extends DocumentWithPages {
  signature: SignatureRecord;
  onBack(): void;
}

function PlacementStep({ document, pages, signature, onBack }: PlacementStepProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  // Most documents are signed on their last page.
  const [placement, setPlacement] = useState<ImagePlacement>(() => ({
    pageIndex: pages.length - 1,
    box: createSignatureBox(signature, pages[pages.length - 1]),
  }));
  const { pageIndex, box } = placement;
  const page = pages[pageIndex];
  const percent = Math.round((100 * getBoxWidth(box)) / page.width);
  const setBox = (newBox: Box): void => setPlacement({ pageIndex, box: newBox });
  return (
    <Screen>
      <ScreenHeader title={t('tools.placeSignature')} onBack={onBack}>
        <StepBadge number={2} />
      </ScreenHeader>
      <PagePreview page={page}>
        {(size) => (
          <PlacedSignature
            imagePath={signature.imagePath}
            box={box}
            pageSize={page}
            scale={size.width / page.width}
            onChange={setBox}
          />
        )}
      </PagePreview>
      <View style={styles.footer}>
        <Text
          variant="footnote"
          color="secondary"
          align={pages.length > 1 ? 'start' : 'center'}
          style={styles.hint}
        >
          {t('tools.placeHint')}
        </Text>
        {pages.length > 1 && (
          <PageNavigator
            pages={pages}
            pageIndex={pageIndex}
            onChange={(index) =>
              setPlacement({ pageIndex: index, box: moveBox(box, [0, 0], pages[index]) })
            }
          />
        )}
      </View>
      <SaveBar
        label={t('tools.addSignature')}
        sources={[document]}
        defaultTitle={t('tools.signedTitle', { title: document.title })}
        canReplace
        hasChanges
        save={async (target) =>
          saveEditedPdf(
            context,
            await signDocument(context, document.id, signature, placement),
            target,
          )
        }
      >
        <Slider
          label={t('tools.size')}
          valueText={t('tools.percent', { percent })}
          value={percent}
          range={WIDTH_PERCENT_RANGE}
          onChange={(value) => setBox(resizeBox(box, (value * page.width) / 100, page))}
        />
      </SaveBar>
    </Screen>
  );
}

export function SignTool(source: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const [signature, setSignature] = useState<SignatureRecord | null>(null);
  if (signature)
    return <PlacementStep {...source} signature={signature} onBack={() => setSignature(null)} />;
  return (
    <Screen>
      <ScreenHeader title={t('tools.sign')}>
        <StepBadge number={1} />
      </ScreenHeader>
      <SignatureEditor saveLabel={t('common.continue')} onPick={setSignature} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  hint: { flex: 1, paddingVertical: SPACING.sm },
});
