import { formatMeasure, type Balance, type BalancePoint } from '@preflight/core/loading';
import { formatWeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export function useBalanceText() {
  const { t } = useTranslation('aircraft');
  const units = useAppSelector(selectUnits);
  return {
    verdictOf: ({ withinLimits, outOnlyAtLanding }: Balance) =>
      t(withinLimits ? 'within' : outOnlyAtLanding ? 'outAtLanding' : 'out'),
    pointOf: ({ weightLb, cgIn, armUnit }: BalancePoint) =>
      t('point', { weight: formatWeight(weightLb, units), cg: formatMeasure(armUnit, cgIn) }),
  };
}

export const toneOf = ({ withinLimits }: Balance) => (withinLimits ? 'green' : 'red');

export const Breaches = ({ balance, title }: { balance?: Balance; title?: string }) =>
  balance?.withinLimits === false && (
    <Strip tone="red" title={title} text={balance.breaches.join('\n')} />
  );

/** For a page's footer, where it stays in sight above the keyboard. */
export const BalanceVerdict = ({ balance }: { balance: Balance | undefined }) => {
  const { t } = useTranslation('aircraft');
  const { verdictOf, pointOf } = useBalanceText();
  return (
    <Row wrap spread gap="xs" role="status" aria-live="polite" testID="balance-verdict">
      {balance ? (
        <>
          <Txt variant="title" ink={toneOf(balance)}>
            {verdictOf(balance)}
          </Txt>
          <Txt variant="small" weight="medium">
            {balance.outOnlyAtLanding && balance.landing
              ? t('bothPoints', { takeoff: pointOf(balance), landing: pointOf(balance.landing) })
              : pointOf(balance)}
          </Txt>
        </>
      ) : (
        <Txt variant="small" weight="medium" ink="secondary">
          {t('noResult')}
        </Txt>
      )}
    </Row>
  );
};
