/** Preloaded into the server process. The FCM adapter has fixed hosts, so every remote URL is redirected to its mock. */
const { fetch } = globalThis;

globalThis.fetch = (url, options) => {
  const { hostname, pathname } = new URL(url);
  return fetch(hostname === '127.0.0.1' ? url : new URL(pathname, process.env.FCM_MOCK_URL), options);
};
