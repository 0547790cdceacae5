import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Sentence } from '../Sentence';

/** Stays above the briefing however far it is scrolled, so that no part is taken for now. */
export const ChosenTimeBar = ({ time, onNow }: { time: string; onNow: () => void }) => {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <Row style={styles.bar} testID="chosen-time">
      <Glyph icon={CalendarClock} ink="notice" size={18} />
      <Sentence fill variant="small" weight="bold" ink="notice">
        {t('bar', { time })}
      </Sentence>
      <Button kind="link" label={t('now')} aria-label={t('backToNow')} onPress={onNow} />
    </Row>
  );
};

const useStyles = themedStyles(({ tones }) => ({
  bar: { paddingLeft: space.l, paddingRight: space.s, backgroundColor: tones.notice.tint },
}));
