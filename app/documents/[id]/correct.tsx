export { CorrectScreen as default } from '../../../src/features/recognition/CorrectScreen';
