import { daylightText } from '@preflight/core/verdict';
import { isNight } from '@preflight/core/sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space, TOUCH_TARGET } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Sentence } from '../Sentence';
import type { BriefingView } from '../useBriefingView';
import { TimeSheet } from './TimeSheet';
import type { ChooseTime } from './useChosenTime';

/** The light at the time judged, and the way to another time. */
export const TimeRow = memo(({ view, onChoose }: { view: BriefingView; onChoose?: ChooseTime }) => {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const { at, planned, briefing } = view;
  return (
    <Row wrap spread gap="none" style={styles.row}>
      <Row style={styles.light}>
        <Glyph icon={isNight(briefing.airport, at) ? Moon : Sun} ink="secondary" size={18} />
        <Sentence fill variant="caption" weight="regular" ink="secondary" testID="daylight">
          {daylightText(briefing.airport, at).replace(', ', ',\n')}
        </Sentence>
      </Row>
      {onChoose && (
        <Button
          kind="link"
          label={t(planned ? 'change' : 'later')}
          aria-label={t('chooseLabel')}
          onPress={() => setChoosing(true)}
          style={styles.choose}
        />
      )}
      {choosing && onChoose && (
        <TimeSheet view={view} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
});

const useStyles = themedStyles(({ colors, scale }) => ({
  row: { minHeight: TOUCH_TARGET, borderBottomWidth: 1, borderBottomColor: colors.divider },
  light: {
    flexGrow: 1,
    flexBasis: 170 * scale,
    maxWidth: '100%',
    paddingLeft: space.l,
    paddingVertical: space.xs,
  },
  choose: { paddingHorizontal: space.l },
}));
