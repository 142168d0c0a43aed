export { VersionsScreen as default } from '../../../src/features/pdf-tools/VersionsScreen';
