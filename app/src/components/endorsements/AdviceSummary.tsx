import { NEED_NAMES, type Advice, type LabelledFact } from '@preflight/core/endorsements';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Button } from '@components/common/Button';
import { Fact } from '@components/common/Fact';
import { Column, Divider, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note, Txt } from '@components/common/Txt';
import { FactChips } from './FactChips';

interface Props {
  advice: Advice;
  choices: LabelledFact[];
  onCorrect: (ids: string[], holds: boolean) => void;
}

/** What the advisor read, so that a misreading shows, and its answer in a line or two. */
export const AdviceSummary = ({ advice, choices, onCorrect }: Props) => {
  const { t } = useTranslation('endorsements');
  const { facts, questions, unplaced, ruledOut, groups, codes } = advice;
  const ids = facts.map(({ id }) => id);
  const items = groups.flatMap((group) => group.items);
  const lineFor = (need: keyof typeof NEED_NAMES) => {
    const named = items
      .filter((item) => item.need === need)
      .map(({ endorsement: { code }, alternative }) =>
        alternative ? t('either', { code, alternative }) : code
      );
    return named.length > 0 && <Fact name={NEED_NAMES[need]} value={named.join(', ')} />;
  };

  return (
    <Panel title={t('understood')} testID="understood">
      <FactChips facts={facts} choices={choices} onCorrect={onCorrect} />
      {ruledOut.length > 0 && <Note>{t('ruledOut', { topics: ruledOut.join(', ') })}</Note>}
      {unplaced.length > 0 && (
        <Column testID="unplaced">
          <Divider />
          <Txt weight="bold">{t('unplaced')}</Txt>
          <Row wrap gap="xs">
            {unplaced.map((words) => (
              <Badge key={words} quiet tone="amber" label={words} />
            ))}
          </Row>
          <Note>{t(facts[0] ? 'unplacedHint' : 'noFactsHint')}</Note>
          {facts.length > 0 && questions.length === 0 && (
            <Button label={t('confirm')} onPress={() => onCorrect(ids, true)} />
          )}
        </Column>
      )}
      {questions.map(({ text, answers }) => (
        <Column key={text}>
          <Divider />
          <Txt weight="bold">{text}</Txt>
          <Row wrap>
            {answers.map(({ id, label }) => (
              <Button
                key={id}
                kind="outlined"
                label={label}
                onPress={() => onCorrect([id], true)}
              />
            ))}
          </Row>
        </Column>
      ))}
      {codes.length > 0 && (
        <>
          <Divider />
          <Column gap="xs">
            {lineFor('sign')}
            {lineFor('likely')}
            {lineFor('hold')}
          </Column>
        </>
      )}
    </Panel>
  );
};
