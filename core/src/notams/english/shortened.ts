export const LONGEST_HEADLINE = 110;

export function shortened(text: string): string {
  // The verb of a notice comes last, so a sentence that only just overruns is kept whole.
  if (text.length <= LONGEST_HEADLINE * 1.5) return text;
  const cut = text.lastIndexOf(' ', LONGEST_HEADLINE - 1);
  return `${text.slice(0, cut > 0 ? cut : LONGEST_HEADLINE).replace(/[,:;(-]$/, '')}…`;
}
