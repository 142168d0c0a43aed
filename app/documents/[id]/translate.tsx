export { TranslateScreen as default } from '../../../src/features/translate/TranslateScreen';
