/** `npm run dev:server`: the server and the fake model. */
import { describeBackend, runDevSession } from './devSession';

void runDevSession(async (backend) => console.log(describeBackend(backend)));
