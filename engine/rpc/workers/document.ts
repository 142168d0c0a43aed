import { createDocumentWorkerHandlers } from '../../documentWorkerHandlers';
import { serveHandlers } from '../serveHandlers';

serveHandlers(createDocumentWorkerHandlers);
