import { Txt, type TxtProps } from '@components/common/Txt';

/** The spaces in "3,000 ft", "1 1/2 sm", "7 Jan" or "21:00 local". */
const BEFORE_A_UNIT =
  /(\d) (?=(?:ft|m|sm|km|nm|kt|mph|h|hours|min|local|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|\d+\/\d+ sm)\b)/g;

/** Text in which no line ends between a figure and its unit. */
export const Sentence = ({ children, ...text }: TxtProps & { children: string }) => (
  <Txt {...text}>{children.replace(BEFORE_A_UNIT, '$1\u00a0')}</Txt>
);
