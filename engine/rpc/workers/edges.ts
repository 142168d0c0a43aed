import { createEdgesHandlers } from '../../edges/handlers';
import { serveHandlers } from '../serveHandlers';

serveHandlers(createEdgesHandlers);
