import type { ServerContext } from '../context';
import type { App } from '../http';

export async function registerAccounts(_app: App, _context: ServerContext): Promise<void> {}
