import type { ServerContext } from '../context';
import type { App } from '../http';

export async function registerHistory(_app: App, _context: ServerContext): Promise<void> {}
