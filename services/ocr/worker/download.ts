/**
 * Gives a function that fetches the engines' files, whose sizes the build recorded. A Wi-Fi sign-in page or a proxy
 * can answer 200 with something else, and the runtime would hang on those bytes, so any other size is a failure.
 */
export function createDownloader(
  sizes: Record<string, number>,
  onProgress: (share: number) => void,
): (url: string) => Promise<Uint8Array> {
  const total = Object.values(sizes).reduce((sum, size) => sum + size);
  let received = 0;
  return async (url) => {
    // The browser's own cache may hold such an answer from the last attempt.
    const response = await fetch(url, { cache: 'no-cache' });
    if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        received += chunk.length;
        onProgress(Math.floor((100 * received) / total) / 100);
        stream.enqueue(chunk);
      },
    });
    const bytes = new Uint8Array(await new Response(response.body.pipeThrough(counter)).arrayBuffer());
    if (bytes.length !== sizes[url]) throw new Error(`${url} has ${bytes.length} bytes, not ${sizes[url]}`);
    return bytes;
  };
}
