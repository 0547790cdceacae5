import { useTheme } from '@assets/theme';
import { Entry } from '../Entry';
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
  const ground = { backgroundColor: useTheme().colors.selected };
  if (!verdict.outlook) return null;
  const { from: next = at, text } = verdict.outlook.nextWithin();
  const onPress = onChoose && next > at ? () => onChoose(next) : undefined;
  return (
    <Entry dense testID={testID} style={ground} onPress={onPress}>
      <Sentence variant="small" weight="medium" ink="title">
        {text}
      </Sentence>
    </Entry>
  );
};
