import { createOcrHandlers } from '../../ocr/handlers';
import { serveHandlers } from '../serveHandlers';

serveHandlers(createOcrHandlers);
