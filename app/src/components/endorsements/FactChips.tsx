import type { LabelledFact } from '@preflight/core/endorsements';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { SearchBox } from '@components/common/SearchBox';
import { Sheet } from '@components/common/Sheet';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';

interface Props {
  facts: LabelledFact[];
  /** Every fact that can be added. */
  choices: LabelledFact[];
  onCorrect: (ids: string[], holds: boolean) => void;
}

/** What the advisor understood. A tap removes a fact, and a sheet adds one. */
export const FactChips = ({ facts, choices, onCorrect }: Props) => {
  const { t } = useTranslation('endorsements');
  const styles = useStyles();
  const [query, setQuery] = useState<string>();
  const close = () => setQuery(undefined);
  const isOffered = ({ id, label }: LabelledFact) =>
    label.toLowerCase().includes(query?.trim().toLowerCase() ?? '') &&
    !facts.some((fact) => fact.id === id);

  return (
    <Row wrap>
      {facts.map(({ id, label }) => (
        <Tap
          key={id}
          row
          aria-label={t('removeFact', { label })}
          style={styles.chip}
          onPress={() => onCorrect([id], false)}>
          <Txt variant="small" weight="bold" ink="title" style={styles.label}>
            {label}
          </Txt>
          <Glyph icon={X} size={16} />
        </Tap>
      ))}
      <Button kind="link" icon={Plus} label={t('addFact')} onPress={() => setQuery('')} />
      {query !== undefined && (
        <Sheet flush tall title={t('addFact')} onClose={close}>
          <Column padded>
            <SearchBox
              label={t('searchFacts')}
              placeholder={t('searchFacts')}
              value={query}
              onChangeText={setQuery}
            />
          </Column>
          {choices.filter(isOffered).map(({ id, label }) => (
            <ListRow
              key={id}
              title={label}
              onPress={() => {
                onCorrect([id], true);
                close();
              }}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  label: { flexShrink: 1 },
}));
