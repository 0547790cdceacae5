import { NEED_NAMES, type Advice } from '@preflight/core/endorsements';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Fact } from '@components/common/Fact';
import { Column, Divider, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';

/** What the advisor read, so that a misreading shows, and its answer in a line or two. */
export const AdviceSummary = ({ advice }: { advice: Advice }) => {
  const { t } = useTranslation('endorsements');
  const { understood, ruledOut, groups, codes } = advice;
  if (understood.length + ruledOut.length === 0) return null;

  const items = groups.flatMap((group) => group.items);
  const lineFor = (need: 'sign' | 'hold') => {
    const named = items
      .filter((item) => item.need === need)
      .map(({ endorsement: { code }, alternative }) =>
        alternative ? t('either', { code, alternative }) : code
      );
    return named.length > 0 && <Fact name={NEED_NAMES[need]} value={named.join(', ')} />;
  };

  return (
    <Panel title={t('understood')} testID="understood">
      <Row wrap>
        {understood.map((label) => (
          <Badge key={label} quiet tone="notice" label={label} />
        ))}
      </Row>
      {ruledOut.length > 0 && <Note>{t('ruledOut', { topics: ruledOut.join(', ') })}</Note>}
      {codes.length > 0 && (
        <>
          <Divider />
          <Column gap="xs">
            {lineFor('sign')}
            {lineFor('hold')}
          </Column>
        </>
      )}
    </Panel>
  );
};
