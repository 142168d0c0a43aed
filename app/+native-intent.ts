import { isImportUrl } from '../src/domain/incomingUrls';

/** A shared or opened file arrives as a URL that names no route. `IncomingFiles` reads the file. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isImportUrl(path) ? '/import' : path;
}
