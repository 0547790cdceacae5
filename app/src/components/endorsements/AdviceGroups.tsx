import {
  NEED_NAMES,
  STAGE_NAMES,
  type Advice,
  type AdvisedEndorsement,
} from '@preflight/core/endorsements';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Column, Divider, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { Explanation } from './Explanation';

const NEED_TONES = { sign: 'notice', likely: 'amber', hold: 'grey', onlyIf: 'amber' } as const;

const AdvisedItem = ({ endorsement, need, condition, alternative }: AdvisedEndorsement) => {
  const { t } = useTranslation('endorsements');
  const { code, title } = endorsement;
  return (
    <Column gap="xs" testID={`advised-${code}`}>
      <Row wrap spread>
        <Txt ink="title" weight="bold">
          {alternative ? t('either', { code, alternative }) : code}
        </Txt>
        <Badge label={NEED_NAMES[need]} tone={NEED_TONES[need]} quiet={need !== 'sign'} />
      </Row>
      <Txt weight="bold">{title}</Txt>
      {!!condition && (
        <Txt ink="amber" weight="medium">
          {condition}
        </Txt>
      )}
      <Explanation endorsement={endorsement} />
    </Column>
  );
};

export const AdviceGroups = ({ groups }: Pick<Advice, 'groups'>) =>
  groups.map(({ stage, items }) => (
    <Panel key={stage} title={STAGE_NAMES[stage]} testID={`stage-${stage}`}>
      {items.map((item, index) => (
        <Fragment key={item.endorsement.code}>
          {index > 0 && <Divider />}
          <AdvisedItem {...item} />
        </Fragment>
      ))}
    </Panel>
  ));
