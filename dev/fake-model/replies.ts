/** Replies to the two prompts of server/app/services: translation and OCR. */
import { z } from 'zod';

import { LANGUAGE_CODES, matchLanguageTag } from '../../src/domain/languages';
import type { ModelBehavior } from './behavior';
import { recognizeBlocks } from './fakeOcr';
import { alterDates, translateMarkup } from './fakeTranslation';

const ocrContentSchema = z.tuple([
  z.object({ text: z.string() }),
  z.object({ image_url: z.object({ url: z.string() }) }),
]);
const chatRequestSchema = z.object({
  messages: z.tuple([z.unknown(), z.object({ content: z.union([z.string(), ocrContentSchema]) })]),
});
const translationMessageSchema = z.object({
  targetLanguage: z.enum(LANGUAGE_CODES),
  segments: z.array(z.object({ id: z.string(), text: z.string() })),
});

function translateSegments(message: string, behavior: ModelBehavior): object {
  const { targetLanguage, segments } = translationMessageSchema.parse(JSON.parse(message));
  const droppedText = behavior.dropsSegmentContaining;
  return {
    segments: segments
      .filter(({ text }) => droppedText === undefined || !text.includes(droppedText))
      .map(({ id, text }) => {
        const translation = translateMarkup(text, targetLanguage);
        return { id, text: behavior.altersDates ? alterDates(translation) : translation };
      }),
  };
}

async function recognizeImage([hint, image]: z.infer<typeof ocrContentSchema>): Promise<object> {
  const languageTag = hint.text.match(/\(([\w-]+)\)/)?.[1] ?? '';
  const imageBytes = Buffer.from(image.image_url.url.split(',')[1], 'base64');
  return { blocks: await recognizeBlocks(imageBytes, matchLanguageTag(languageTag)) };
}

/** Returns the Chat Completions response to the request `body`. */
export async function createCompletion(body: unknown, behavior: ModelBehavior): Promise<object> {
  const { content } = chatRequestSchema.parse(body).messages[1];
  const reply =
    typeof content === 'string'
      ? translateSegments(content, behavior)
      : await recognizeImage(content);
  const message = { role: 'assistant', content: JSON.stringify(reply), refusal: null };
  return {
    id: 'fake-completion',
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'fake',
    choices: [{ index: 0, finish_reason: 'stop', message }],
  };
}
