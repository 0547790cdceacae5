import { verdictLine, type BriefingDocument } from '@preflight/core/export';
import { StyleSheet } from 'react-native';
import { VERDICT_TONES } from '@assets/palettes';
import { useTheme } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';

/** The verdict, its deciding reason and the other hazards, as core gives them. */
export const VerdictBand = ({ document }: { document: BriefingDocument }) => {
  const { dark, tones } = useTheme();
  const tone = tones[VERDICT_TONES[document.goNoGo]];
  const [backgroundColor, color] = dark ? [tone.tint, tone.text] : [tone.fill, tone.onFill];
  return (
    <Column accessible gap="xs" testID="verdict-band" style={[styles.band, { backgroundColor }]}>
      <Txt variant="headline" style={{ color }}>
        {verdictLine(document)}
      </Txt>
      <Txt weight="medium" style={{ color }}>
        {document.summary}
      </Txt>
      {!!document.also && (
        <Txt weight="bold" style={{ color }}>
          {document.also}
        </Txt>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ band: { padding: space.m, borderRadius: radius.panel } });
