import { AUTHORITY_NAMES, type Authority } from '@preflight/core/authorities';
import {
  NO_MATCH,
  advise,
  factsFor,
  scenarioProblem,
  type Corrections,
  type EndorsementLibrary,
} from '@preflight/core/endorsements';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { Field } from '@components/common/Field';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { AdviceGroups } from './AdviceGroups';
import { AdviceSummary } from './AdviceSummary';

export interface Question {
  text: string;
  /** Once asked, the answer follows each edit, so that it never stands under another scenario. */
  asked: boolean;
  /** They belong to this text, and go when it changes. */
  corrections?: Corrections;
}

interface Props {
  library: EndorsementLibrary;
  authority: Authority;
  question: Question;
  onChange: (question: Question) => void;
  onBrowse: () => void;
}

export const Advisor = ({ library, authority, question, onChange, onBrowse }: Props) => {
  const { t } = useTranslation('endorsements');
  const { text, asked, corrections } = useDeferredValue(question);
  const problem = asked ? scenarioProblem(text) : undefined;
  const advice = useMemo(
    () => (asked && !problem ? advise(library, text, authority, corrections) : undefined),
    [asked, problem, library, text, authority, corrections]
  );
  const choices = useMemo(() => factsFor(library, authority), [library, authority]);
  const correct = (ids: string[], holds: boolean) => {
    const added = Object.fromEntries(ids.map((id) => [id, holds]));
    onChange({ ...question, corrections: { ...question.corrections, ...added } });
  };

  const ask = () => {
    if (!scenarioProblem(question.text)) Keyboard.dismiss();
    onChange({ ...question, asked: true });
  };

  return (
    <>
      <Panel>
        <Field
          multiline
          autoCorrect={false}
          label={t('scenario')}
          hint={t('scenarioHint', { authority: AUTHORITY_NAMES[authority] })}
          placeholder={t('scenarioExample')}
          error={problem}
          value={question.text}
          onChangeText={(typed) => onChange({ text: typed, asked: question.asked && typed !== '' })}
        />
        <Button label={t('find')} onPress={ask} />
      </Panel>
      {advice && (
        <>
          <AdviceSummary advice={advice} choices={choices} onCorrect={correct} />
          {advice.notes.map((note) => (
            <Strip key={note} tone="notice" text={note} />
          ))}
          <AdviceGroups groups={advice.groups} />
          {advice.groups.length === 0 && (
            <EmptyState icon={SearchX} title={NO_MATCH}>
              <Button kind="outlined" label={t('browse')} onPress={onBrowse} />
            </EmptyState>
          )}
        </>
      )}
    </>
  );
};
