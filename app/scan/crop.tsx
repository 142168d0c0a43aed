export { CropScreen as default } from '../../src/features/scanner/CropScreen';
