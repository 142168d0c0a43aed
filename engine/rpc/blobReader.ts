/**
 * WebKit gives a file:// page an opaque origin, and the workers of such a page cannot read a Blob.
 * They send each Blob to the page, which reads it.
 */
export interface BlobReader {
  readBuffer(blob: Blob): Promise<ArrayBuffer>;
  readBitmap(blob: Blob): Promise<ImageBitmap>;
}

export interface BlobRequest {
  type: 'readBlob';
  requestId: number;
  method: keyof BlobReader;
  blob: Blob;
}

export type BlobResponse = { type: 'blobContent'; requestId: number } & (
  { content: ArrayBuffer | ImageBitmap } | { errorMessage: string }
);

export const pageBlobReader: BlobReader = {
  readBuffer: (blob) => blob.arrayBuffer(),
  readBitmap: (blob) => createImageBitmap(blob),
};

/** Runs in the page. */
export async function answerBlobRequest(
  worker: Worker,
  { requestId, method, blob }: BlobRequest,
): Promise<void> {
  const header = { type: 'blobContent', requestId } as const;
  try {
    const content = await pageBlobReader[method](blob);
    worker.postMessage({ ...header, content } satisfies BlobResponse, [content]);
  } catch (error) {
    worker.postMessage({ ...header, errorMessage: String(error) } satisfies BlobResponse);
  }
}

export class WorkerBlobReader implements BlobReader {
  private readonly resolvers = new Map<number, (response: BlobResponse) => void>();
  private requestCount = 0;

  readBuffer(blob: Blob): Promise<ArrayBuffer> {
    return this.requestContent('readBuffer', blob) as Promise<ArrayBuffer>;
  }

  readBitmap(blob: Blob): Promise<ImageBitmap> {
    return this.requestContent('readBitmap', blob) as Promise<ImageBitmap>;
  }

  receiveResponse(response: BlobResponse): void {
    this.resolvers.get(response.requestId)?.(response);
    this.resolvers.delete(response.requestId);
  }

  private async requestContent(method: keyof BlobReader, blob: Blob): Promise<unknown> {
    const requestId = this.requestCount++;
    const response = await new Promise<BlobResponse>((resolve) => {
      this.resolvers.set(requestId, resolve);
      self.postMessage({ type: 'readBlob', requestId, method, blob } satisfies BlobRequest);
    });
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.content;
  }
}
