import { spoken, type Line, type Span } from '@preflight/core/reports';
import { REPORT_NAMES } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';
import { Sentence } from '../Sentence';

/** A longer group is not repeated beside its meaning: the raw report already shows it. */
const LONGEST_GROUP = 24;

interface Props {
  report: { kind: string; raw: string };
  lines: (Pick<Line, 'label' | 'text'> & Partial<Line>)[];
  highlight?: Span;
}

/** Each item in plain language, beside the group that it was read from. */
export const DecodedLines = ({ report, lines, highlight }: Props) => {
  const { t } = useTranslation(['briefing', 'common']);
  const styles = useStyles();
  return (
    <View>
      {lines.map(({ topic, label, text, span, missing }, index) => {
        const group = span && topic !== 'report' ? report.raw.slice(span.start, span.end) : '';
        const marked = span && span.start === highlight?.start && span.end === highlight.end;
        const note = t('report.notIn', {
          source: report.kind === 'guidance' ? REPORT_NAMES.guidance : report.kind.toUpperCase(),
        });
        return (
          <Row
            key={index}
            top
            wrap
            gap="none"
            accessible
            aria-label={spoken(`${label}: ${missing ? note : text}`)}
            style={[styles.line, index > 0 && styles.ruled, marked && styles.marked]}>
            <Txt
              variant="small"
              ink={topic === 'unread' ? 'amber' : 'secondary'}
              style={styles.label}>
              {label}
            </Txt>
            <Row wrap spread top gap="none" style={styles.value}>
              {missing ? (
                <Note>{`${t('common:missing')} ${note}`}</Note>
              ) : (
                <Sentence variant="small" weight="medium">
                  {text}
                </Sentence>
              )}
              {group !== '' && group.length <= LONGEST_GROUP && (
                <Txt variant="raw" ink="accent" style={styles.group}>
                  {group}
                </Txt>
              )}
            </Row>
          </Row>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones, scale }) => ({
  line: { paddingVertical: 7 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  marked: {
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.field,
    backgroundColor: tones.amber.tint,
  },
  label: { width: 88 * scale, marginRight: space.s },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale },
  group: { marginLeft: 'auto', paddingLeft: space.s, fontSize: 12 * scale, lineHeight: 20 * scale },
}));
