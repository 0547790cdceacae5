import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Tap } from '@components/common/Tap';
import { Sentence } from '../Sentence';
import type { ChooseTime } from '../time/useChosenTime';
import type { BriefingView } from '../useBriefingView';

interface Props {
  view: BriefingView;
  onChoose?: ChooseTime;
  testID?: string;
}

/** When the forecast next meets the minimums. A tap briefs that time. */
export const OutlookLine = ({ view: { verdict, at }, onChoose, testID }: Props) => {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  if (!verdict.outlook) return null;
  const { from: next = at, text } = verdict.outlook.nextWithin();
  const onPress = onChoose && next > at ? () => onChoose(next) : undefined;
  const Body = onPress ? Tap : View;
  return (
    <Body
      testID={testID}
      style={styles.line}
      {...(onPress && { onPress, accessibilityHint: t('chooseHint') })}>
      <Sentence fill variant="small" weight="medium" ink="title">
        {text}
      </Sentence>
      {onPress && <Glyph icon={ChevronRight} size={18} />}
    </Body>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    backgroundColor: colors.selected,
  },
}));
