export { RecognizeScreen as default } from '../../../src/features/recognition/RecognizeScreen';
