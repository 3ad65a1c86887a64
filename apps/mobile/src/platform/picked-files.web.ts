import type { PickedFile, PickedFiles } from '../data/environment.ts';

/** A browser lends a file to the page until it is reloaded. No copy is made. */
const lent = new Map<string, File>();

export function pickedFileOf(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  lent.set(uri, file);
  return { uri, name: file.name, type: file.type || undefined, size: file.size };
}

function replyOf(request: XMLHttpRequest): Response {
  const lines = request.getAllResponseHeaders().matchAll(/^(.+?): (.*)/gm);
  const headers = Array.from(lines, ([, name = '', value = '']): [string, string] => [name, value]);
  return new Response(request.responseText || null, { status: request.status, headers });
}

export const pickedFiles: PickedFiles = {
  has: ({ uri }) => lent.has(uri),

  discard({ uri }) {
    lent.delete(uri);
    URL.revokeObjectURL(uri);
  },

  // `fetch` does not report an upload's progress.
  upload: ({ uri }, url, { headers, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve(replyOf(request));
      request.onerror = request.onabort = () => reject(new TypeError('The upload broke off'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(lent.get(uri));
    }),
};
