// The preview is served by its backend, and behaves as a debug build does.
export const buildSettings: Readonly<Record<string, string | undefined>> = {
  BACKEND_URL: window.location.origin,
};

export const isReleaseBuild: boolean = false;
