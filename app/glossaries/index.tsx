export { GlossaryListScreen as default } from '../../src/features/glossary/GlossaryListScreen';
