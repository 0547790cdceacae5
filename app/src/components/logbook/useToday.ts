import { calendarDateOf, type CalendarDate } from '@preflight/core/logbook';
import { useNow } from '@device/clock';

export const useToday = (): CalendarDate => calendarDateOf(useNow());
