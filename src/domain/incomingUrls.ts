export function isFileUrl(url: string): boolean {
  return /^(file|content):\/\//.test(url);
}

/** Returns true for a URL that delivers a file to the app instead of naming a screen. */
export function isImportUrl(url: string): boolean {
  return isFileUrl(url) || url.includes('://expo-sharing');
}
