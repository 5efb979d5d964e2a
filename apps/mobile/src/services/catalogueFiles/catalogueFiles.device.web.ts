import type { CatalogueFiles } from "./catalogueFiles";

const open = () => caches.open("catalogue");

export const deviceCatalogueFiles: CatalogueFiles = {
  async list() {
    const requests = await (await open()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async read(name) {
    const response = await (await open()).match(`/${name}`);
    return response?.text() ?? Promise.reject(new Error(`${name} is not cached`));
  },
  async write(name, text) {
    await (await open()).put(`/${name}`, new Response(text));
  },
  async remove(name) {
    await (await open()).delete(`/${name}`);
  },
};
