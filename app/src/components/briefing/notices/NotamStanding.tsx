import type { Point } from '@preflight/core/geo';
import { closesRunwayOrAirport, notamStatus, type Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Row } from '@components/common/Layout';
import { Note } from '@components/common/Txt';

const TONES = {
  inForce: 'notice',
  upcoming: 'grey',
  possiblyInForce: 'amber',
  expired: 'grey',
  cancellation: 'grey',
} as const;

interface Props {
  notam: Notam;
  now: Instant;
  place?: Point;
  isRead?: boolean;
}

/** Whether a notice is in force, and its number. */
export const NotamStanding = ({ notam, now, place, isRead }: Props) => {
  const { t } = useTranslation(['briefing', 'notices']);
  const { state } = notamStatus(notam, now, place);
  const tone = state === 'inForce' && closesRunwayOrAirport(notam) ? 'red' : TONES[state];
  return (
    <Row wrap>
      <Badge quiet tone={tone} label={t(`notams.${state}`)} />
      {isRead && <Badge quiet tone="grey" label={t('notices:marked.badge')} />}
      <Note>{`${notam.location} ${notam.id}`.trim()}</Note>
    </Row>
  );
};
