import type { FileArea, FileStore } from '@/types/media';

const objectUrls = new Map<string, string>();

const getRequestUrl = (area: FileArea, name: string) => `/${area}/${name}`;

async function findFileUri(area: FileArea, name: string): Promise<string | null> {
  const requestUrl = getRequestUrl(area, name);
  const response = await (await caches.open(area)).match(requestUrl);
  if (!response) return null;
  const objectUrl = objectUrls.get(requestUrl) ?? URL.createObjectURL(await response.blob());
  objectUrls.set(requestUrl, objectUrl);
  return objectUrl;
}

/** Keeps files in the browser's Cache Storage, one cache for each area. */
export const browserFileStore: FileStore = {
  findFileUri,

  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async writeFile(area, name, bytes) {
    const headers = {
      'content-type': 'image/jpeg',
      'x-size': String(bytes.length),
      'x-modified-at': String(Date.now()),
    };
    const cache = await caches.open(area);
    await cache.put(getRequestUrl(area, name), new Response(bytes.slice(), { headers }));
    return (await findFileUri(area, name)) ?? '';
  },

  async deleteFile(area, name) {
    await (await caches.open(area)).delete(getRequestUrl(area, name));
  },

  async listFiles(area) {
    const cache = await caches.open(area);
    const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
    return requests.map(({ url }, index) => ({
      name: url.slice(url.lastIndexOf('/') + 1),
      size: Number(responses[index]?.headers.get('x-size')),
      modifiedAt: Number(responses[index]?.headers.get('x-modified-at')),
    }));
  },

  async clearArea(area) {
    await caches.delete(area);
  },
};
