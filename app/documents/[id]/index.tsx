export { DocumentScreen as default } from '../../../src/features/document/DocumentScreen';
