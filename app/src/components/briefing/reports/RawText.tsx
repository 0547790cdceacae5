import type { Span } from '@preflight/core/reports';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Txt } from '@components/common/Txt';

interface Props {
  text: string;
  /** In order, and apart from each other. */
  highlights?: Span[];
  /** Where new lines start, as with the periods of a TAF. */
  breaks?: number[];
  /** It has columns, so it scrolls sideways and never wraps. */
  table?: boolean;
  testID?: string;
}

/** A report or a notice as published. */
export const RawText = ({ text, highlights = [], breaks = [], table, testID }: Props) => {
  const styles = useStyles();
  if (text === '') return null;
  // A break replaces the space before it, so every span still points at its group.
  const shown = breaks
    .filter((at) => text[at - 1] === ' ')
    .reduce((broken, at) => `${broken.slice(0, at - 1)}\n${broken.slice(at)}`, text);
  const words = (
    <Txt variant="raw" selectable>
      {highlights.map(({ start, end }, index) => [
        shown.slice(highlights[index - 1]?.end ?? 0, start),
        <Txt key={start} variant="raw" weight="bold" style={styles.mark} testID="highlight">
          {shown.slice(start, end)}
        </Txt>,
      ])}
      {shown.slice(highlights.at(-1)?.end ?? 0)}
    </Txt>
  );
  return (
    <View style={styles.box} testID={testID}>
      {table ? <ScrollView horizontal>{words}</ScrollView> : words}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones, highContrast }) => ({
  box: {
    padding: space.m,
    borderRadius: radius.field,
    borderWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  mark: { color: tones.amber.onFill, backgroundColor: tones.amber.fill },
}));
