// The emulators close a connection that is idle for 5 s. A worker that is blocked for longer, as
// when it loads the app's modules, would send its next request on the closed socket.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...init, headers });
};
