export { ToolScreen as default } from '../../src/features/pdf-tools/ToolScreen';
