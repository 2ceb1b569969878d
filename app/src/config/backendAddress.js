const DEFAULT_DEV_PORT = 4000;

/**
 * Gives `{ url }`, or the `{ problem }` that keeps the app from starting. `devHost` is the computer
 * that serves a development build, and `previewOrigin` that of a browser preview on this computer.
 */
export function backendAddress({ apiUrl, devBackendPort, isRelease, devHost, previewOrigin }) {
  const fallback = isRelease
    ? previewOrigin
    : devHost && `http://${devHost}:${devBackendPort ?? DEFAULT_DEV_PORT}`;
  const url = apiUrl?.trim().replace(/\/+$/, '') || fallback;
  if (!url) return { problem: 'This build has no backend address. Build it with API_URL set.' };
  if (isRelease && url !== previewOrigin && !/^https:\/\//i.test(url)) {
    return { problem: `The backend address ${url} is not HTTPS. Build with an https:// API_URL.` };
  }
  return { url };
}
