import { STORE_NAMES } from '@preflight/core/offers';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import type { StoreRoute } from '@network/billing/service';
import { billingService } from '@platform/billing';
import type { Answer } from '@store/billing';
import { resultWording } from './wording';

const TONES = { granted: 'green', refused: 'red', store: 'notice' } as const;

interface Props {
  answer: Answer;
  onStore: (code: string, via: StoreRoute) => void;
}

export const CodeAnswer = ({ answer: { code, shown, reply }, onStore }: Props) => {
  const { t } = useTranslation('billing');
  const tone = TONES[reply.outcome];
  const store = billingService().storefront?.store;
  const unknown = reply.outcome === 'refused' && reply.reason === 'unknown';
  const toStore = (label: string, via: StoreRoute) => (
    <Button kind="outlined" label={label} onPress={() => onStore(code, via)} />
  );
  return (
    <Strip tone={tone} testID={`code-${reply.outcome}`} {...resultWording(reply)}>
      <Txt variant="raw" ink={tone}>
        {shown}
      </Txt>
      {store &&
        reply.outcome === 'store' &&
        toStore(t('code.openStore', { store: STORE_NAMES[store] }), reply.via)}
      {store && unknown && toStore(t('code.tryStore', { store: STORE_NAMES[store] }), 'link')}
      {store === 'play' && unknown && (
        <>
          <Txt variant="small" ink={tone}>
            {t('code.playShared')}
          </Txt>
          {toStore(t('code.trySheet'), 'purchase_sheet')}
        </>
      )}
    </Strip>
  );
};
