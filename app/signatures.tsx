export { SignaturesScreen as default } from '../src/features/pdf-tools/SignaturesScreen';
