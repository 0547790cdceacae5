import type { GoNoGo, Level, Standing } from '@preflight/core/verdict';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { VERDICT_TONES, type ToneName } from '@assets/palettes';

/** Each has a shape as well as a colour. */
export const LEVEL_LOOKS: Record<GoNoGo | Level, { icon: LucideIcon; tone: ToneName }> = {
  GO: { icon: CircleCheck, tone: VERDICT_TONES.GO },
  CAUTION: { icon: TriangleAlert, tone: VERDICT_TONES.CAUTION },
  NO_GO: { icon: OctagonX, tone: VERDICT_TONES.NO_GO },
  INCOMPLETE: { icon: CircleQuestionMark, tone: VERDICT_TONES.INCOMPLETE },
  NOTE: { icon: Info, tone: 'notice' },
};

export const STANDING_LOOKS: Record<Standing, (typeof LEVEL_LOOKS)[GoNoGo]> = {
  clear: LEVEL_LOOKS.GO,
  near: LEVEL_LOOKS.CAUTION,
  breach: LEVEL_LOOKS.NO_GO,
  unknown: LEVEL_LOOKS.INCOMPLETE,
};
