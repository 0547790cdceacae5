import {
  cardOf,
  levelName,
  type BriefingDocument,
  type DocumentLine,
} from '@preflight/core/export';
import { DISCLAIMER } from '@preflight/core/verdict';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICT_TONES } from '@assets/palettes';
import { buildTheme, textStyle, ThemeContext } from '@assets/theme';
import { space } from '@assets/tokens';
import { Column, Divider, Row } from '@components/common/Layout';
import { Caption, Note, Txt } from '@components/common/Txt';

import { displayName } from '../../../app.json';
import { VerdictBand } from './VerdictBand';

/** The picture is for someone else's screen, so it takes neither the pilot's theme nor their text size. */
const CARD_THEME = buildTheme(false, false, 1);

const CardLine = ({ line: { text, style, level } }: { line: DocumentLine }) => {
  if (style === 'raw')
    return (
      <Txt variant="raw" style={styles.raw}>
        {text}
      </Txt>
    );
  return (
    <Txt variant="small" weight={style ? 'medium' : 'regular'}>
      {level && (
        <Txt
          variant="small"
          weight="bold"
          ink={level === 'NOTE' ? 'secondary' : VERDICT_TONES[level]}>
          {`${levelName(level)}: `}
        </Txt>
      )}
      {text}
    </Txt>
  );
};

interface Props {
  document: BriefingDocument;
  ref: Ref<View>;
}

export const ShareCard = ({ document, ref }: Props) => (
  <ThemeContext value={CARD_THEME}>
    <View ref={ref} collapsable={false} testID="share-card" style={styles.card}>
      {!!document.demoNotice && (
        <Txt variant="small" weight="bold" centred style={styles.demo}>
          {document.demoNotice}
        </Txt>
      )}
      <Column gap="none">
        <Row top spread>
          <Txt variant="headline" ink="title">
            {document.title}
          </Txt>
          <Txt variant="small" weight="bold" ink="accent" style={styles.brand}>
            {displayName}
          </Txt>
        </Row>
        <Txt variant="small">{document.subtitle}</Txt>
        <Note>{document.timing}</Note>
      </Column>
      <VerdictBand document={document} />
      {document.warnings.map((warning) => (
        <Txt key={warning} variant="small" weight="medium" ink="red">
          {warning}
        </Txt>
      ))}
      {cardOf(document).sections.map(({ title, lines }) => (
        <Column key={title} gap="xs">
          <Txt variant="small" weight="bold" ink="title">
            {title}
          </Txt>
          {lines.map((line, index) => (
            <CardLine key={index} line={line} />
          ))}
        </Column>
      ))}
      <Divider />
      <Caption>{`${document.notChecked} ${DISCLAIMER}`}</Caption>
    </View>
  </ThemeContext>
);

const { colors, tones } = CARD_THEME;
const { fontSize } = textStyle(CARD_THEME, 'caption');

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.l,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  demo: { padding: space.xs, color: tones.amber.onFill, backgroundColor: tones.amber.fill },
  brand: { flexShrink: 0 },
  raw: { fontSize, lineHeight: space.l, padding: space.s, backgroundColor: colors.ground },
});
