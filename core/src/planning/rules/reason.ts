import type { Level, Reason } from '../../verdict';

export const routeReason = (
  key: string,
  level: Level,
  text: string,
  more?: Partial<Reason>
): Reason => ({ key, level, topic: 'route', text, ...more });
