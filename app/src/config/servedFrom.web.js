const { hostname, origin } = window.location;

export const servedFrom = {
  devHost: hostname,
  previewOrigin: ['localhost', '127.0.0.1'].includes(hostname) ? origin : undefined,
};
