import type { Level, Reason } from '../../verdict';

export const routeReason = (
  name: string,
  level: Level,
  text: string,
  more?: Partial<Reason>
): Reason => ({ key: `route:${name}`, level, topic: 'route', text, ...more });
