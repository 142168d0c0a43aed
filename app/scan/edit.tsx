export { PageEditorScreen as default } from '../../src/features/scanner/PageEditorScreen';
