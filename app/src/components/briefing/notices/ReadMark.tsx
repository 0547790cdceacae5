import type { BriefingResult } from '@preflight/core/briefing';
import { readMarkOf, type Notam } from '@preflight/core/notams';
import { isMarkedRead, markableIn } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Note } from '@components/common/Txt';
import { readMarkToggled } from '@store/briefing';
import { useAppDispatch } from '@store/hooks';

interface Props {
  notam: Notam;
  result: BriefingResult;
  onDone: () => void;
}

/** Marks a notice that may apply, or is not understood, as read; or takes the mark back. */
export const ReadMark = ({ notam, result: { request, verdict }, onDone }: Props) => {
  const { t } = useTranslation('notices');
  const dispatch = useAppDispatch();
  const mark = readMarkOf(notam);
  const state = isMarkedRead(notam, request) ? 'marked' : 'unmarked';
  const isOffered = state === 'marked' || markableIn(verdict).map(readMarkOf).includes(mark);
  if (request.saved || !isOffered) return null;
  const toggle = () => {
    onDone();
    dispatch(readMarkToggled(mark));
  };
  return (
    <>
      <Button kind="outlined" label={t(`${state}.action`)} onPress={toggle} />
      <Note>{t(`${state}.note`)}</Note>
    </>
  );
};
