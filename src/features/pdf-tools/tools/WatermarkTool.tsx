import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Screen, ScreenHeader } from '../../../design/Screen';
import { Slider } from '../../../design/Slider';
import { TextField } from '../../../design/TextField';
import { SPACING } from '../../../design/tokens';
import { detectLanguage } from '../../../domain/languageDetection';
import { MAX_WATERMARK_LENGTH, placeWatermark, type Watermark } from '../../../domain/watermark';
import { useWorkflowContext } from '../../../shared/appContext';
import { PageBox } from '../../../shared/PageBox';
import { PageNavigator } from '../../../shared/PageNavigator';
import type { DocumentWithPages } from '../../../shared/useDocument';
import type { PageRecord } from '../../../storage/schema/documents';
import { watermarkDocument } from '../../../workflows/pdfTools/editPdf';
import { saveEditedPdf } from '../../../workflows/pdfTools/saveEditedPdf';
import { PagePreview } from '../components/PagePreview';
import { SaveBar } from '../components/SaveBar';

const OPACITY_PERCENT_RANGE = { min: 5, max: 100, step: 5 };
const ANGLE_RANGE = { min: -90, max: 90, step: 5 };
const DEFAULT_OPACITY_PERCENT = 30;
const DEFAULT_ANGLE = 45;
const PREVIEW_DELAY_MS = 120;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{C}]/u;

/** The engine draws the text once. The angle and the opacity are styles of that image. */
function WatermarkOverlay({
  watermark,
  page,
}: {
  watermark: Watermark;
  page: PageRecord;
}): ReactElement | null {
  const { engine } = useWorkflowContext();
  const { language, opacity, angle } = watermark;
  const [text] = useDebounce(watermark.text, PREVIEW_DELAY_MS);
  const { data: image } = useQuery({
    queryKey: ['watermarkText', text, language],
    async queryFn() {
      const { bytes, width, height } = await engine.call('tools.renderWatermarkText', {
        text,
        language,
      });
      return { uri: `data:image/png;base64,${fromByteArray(bytes)}`, aspectRatio: width / height };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!image) return null;
  return (
    <PageBox
      aria-hidden
      box={placeWatermark(page, image.aspectRatio, angle)}
      pageSize={page}
      style={{ opacity, transform: [{ rotate: `${-angle}deg` }] }}
    >
      <Image
        source={{ uri: image.uri }}
        resizeMode="stretch"
        fadeDuration={0}
        style={styles.image}
      />
    </PageBox>
  );
}

export function WatermarkTool({ document, pages }: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const defaultText = t('tools.watermarkDefault');
  const [text, setText] = useState<string>(defaultText);
  const [percent, setPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const [angle, setAngle] = useState(DEFAULT_ANGLE);
  const [pageIndex, setPageIndex] = useState(0);
  const hasText = VISIBLE_CHARACTER_PATTERN.test(text);
  const language = detectLanguage(text) ?? document.language ?? 'en';
  const watermark = { text, language, opacity: percent / 100, angle };
  return (
    <Screen>
      <ScreenHeader title={t('tools.watermark')}>
        {pages.length > 1 && (
          <PageNavigator pages={pages} pageIndex={pageIndex} onChange={setPageIndex} />
        )}
      </ScreenHeader>
      <PagePreview page={pages[pageIndex]}>
        {() => hasText && <WatermarkOverlay watermark={watermark} page={pages[pageIndex]} />}
      </PagePreview>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.controls}
        contentContainerStyle={styles.content}
      >
        <TextField
          label={t('tools.watermarkText')}
          value={text}
          error={hasText ? undefined : t('tools.watermarkRequired')}
          maxLength={MAX_WATERMARK_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setText}
        />
        <Slider
          label={t('tools.opacity')}
          valueText={t('tools.percent', { percent })}
          value={percent}
          range={OPACITY_PERCENT_RANGE}
          onChange={setPercent}
        />
        <Slider
          label={t('tools.angle')}
          valueText={t('tools.degrees', { angle })}
          value={angle}
          range={ANGLE_RANGE}
          onChange={setAngle}
        />
      </ScrollView>
      <SaveBar
        label={t('tools.addWatermark')}
        disabled={!hasText}
        sources={[document]}
        defaultTitle={t('tools.watermarkedTitle', { title: document.title })}
        canReplace
        hasChanges={
          text !== defaultText || percent !== DEFAULT_OPACITY_PERCENT || angle !== DEFAULT_ANGLE
        }
        save={async (target) =>
          saveEditedPdf(context, await watermarkDocument(context, document.id, watermark), target)
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  controls: { flexGrow: 0 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
