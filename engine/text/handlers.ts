import type { TextApi } from '../../src/domain/engine/textApi';
import type { Handlers } from '../runtime';
import { decodeText } from './decodeText';

export const textHandlers: Handlers<TextApi> = {
  'text.decode': async ({ bytes }) => decodeText(bytes),
};
