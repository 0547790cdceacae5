import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingTask } from '@components/billing/useBillingTask';
import { dayOf } from '@components/billing/wording';
import { Button } from '@components/common/Button';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Note, Txt } from '@components/common/Txt';
import { moveDeclinedChanged, selectAccount, selectMoveDeclined } from '@store/account';
import { moveToAccount } from '@store/account/actions';
import { INSTALL, selectBilling, selectEntitlement } from '@store/billing';
import { selectUnclaimedCount } from '@store/history';
import { openCatalog } from '@store/history/files';
import { useAppDispatch, useAppSelector } from '@store/hooks';

/** Asks whether what the install owns is this account's. Nothing moves without a yes. */
export const MoveQuestion = () => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { busy, notice, run } = useBillingTask();
  const email = useAppSelector(selectAccount)?.email;
  const declined = useAppSelector(selectMoveDeclined);
  const setDeclined = (value: boolean) => dispatch(moveDeclinedChanged(value));
  const pro = useAppSelector((state) => selectEntitlement(state)?.onInstall);
  const codes = useAppSelector((state) => selectBilling(state).parked[INSTALL]?.pending.length);
  const briefings = useAppSelector(selectUnclaimedCount);
  useEffect(() => void dispatch(openCatalog()), [dispatch]);

  if (!email) return null;
  const day = pro && dayOf(pro.expiresAt);
  const things = [
    pro && pro.movable !== 'none' && t('move.pro', { day }),
    !!codes && t('move.codes', { count: codes }),
    !!briefings && t('move.briefings', { count: briefings }),
  ].filter((thing) => typeof thing === 'string');
  const staying = pro && pro.movable !== 'all' && t(`move.stays.${pro.movable}`, { day });

  if (things.length === 0) return staying ? <Strip tone="notice" text={staying} /> : null;
  if (declined) {
    const detail = things.join(' · ');
    return (
      <Panel flush>
        <ListRow title={t('move.left')} detail={detail} onPress={() => setDeclined(false)} />
      </Panel>
    );
  }
  const move = () => dispatch(moveToAccount()).then(() => toast(t('move.done', { email })));
  return (
    <Panel title={t('move.title')} testID="move-question">
      <Txt>{t('move.text')}</Txt>
      <Column gap="xs">
        {things.map((thing) => (
          <Txt key={thing} weight="bold">{`• ${thing}`}</Txt>
        ))}
      </Column>
      <Txt>{t('move.choice', { email })}</Txt>
      {staying && <Note>{staying}</Note>}
      {notice && <Strip {...notice} />}
      <Button kind="outlined" label={t('move.yes')} busy={busy} onPress={() => run(move)} />
      <Button
        kind="outlined"
        label={t('move.no')}
        disabled={busy}
        onPress={() => setDeclined(true)}
      />
    </Panel>
  );
};
