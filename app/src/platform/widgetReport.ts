import type { Instant } from '@preflight/core/time';

/** All that the widgets know. `HomeReport` in Swift and in Kotlin reads these same fields. */
export interface WidgetReport {
  station: string;
  category: 'VFR' | 'MVFR' | 'IFR' | 'LIFR' | 'UNKNOWN';
  /** Wind, visibility and ceiling in the pilot's units. */
  summary: string;
  /** Such as "14:53Z (07:53 local)". */
  observedText: string;
  observedAt: Instant;
  staleAt: Instant;
}
