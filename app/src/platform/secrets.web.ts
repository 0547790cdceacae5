// A browser has no keychain, so the preview keeps its session with the site's other data.

export const readSecret = async (): Promise<string | undefined> =>
  localStorage.getItem('session') ?? undefined;

export const writeSecret = async (secret: string): Promise<void> =>
  localStorage.setItem('session', secret);
