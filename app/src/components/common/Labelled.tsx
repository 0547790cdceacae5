import type { ReactNode } from 'react';
import { useAnnouncement } from '@device/useAnnouncement';
import { Column } from './Layout';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label over a control and the note under it. The control names itself to screen readers. */
export const Labelled = ({ label, hint, error, children }: Props) => {
  useAnnouncement(error && `${label} ${error}`);
  return (
    <Column gap="xs">
      {label !== '' && (
        <Txt variant="small" weight="medium" ink="secondary" aria-hidden>
          {label}
        </Txt>
      )}
      {children}
      {!!(error ?? hint) && (
        <Txt
          variant="small"
          ink={error ? 'red' : 'secondary'}
          {...(error && { role: 'alert', 'aria-live': 'polite' })}>
          {error ?? hint}
        </Txt>
      )}
    </Column>
  );
};
