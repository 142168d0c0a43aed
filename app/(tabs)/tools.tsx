export { ToolsScreen as default } from '../../src/features/pdf-tools/ToolsScreen';
