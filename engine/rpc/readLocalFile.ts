/** `fetch` refuses file:// URLs in Android's WebView, and XMLHttpRequest does not. */
export function readLocalFile(url: string): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new Error(`Cannot read the file at url=${url}`));
    request.send();
  });
}
