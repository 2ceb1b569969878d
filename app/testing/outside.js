export const { backend, fetch: nodeFetch, generateSample, openStockedShop } = globalThis.outside;
