export { DocumentToolsScreen as default } from '../../../src/features/pdf-tools/DocumentToolsScreen';
