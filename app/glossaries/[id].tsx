export { GlossaryScreen as default } from '../../src/features/glossary/GlossaryScreen';
