import type { RefusalReason } from '@preflight/core/api';
import { STORE_NAMES } from '@preflight/core/offers';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { useAnnouncement } from '@device/useAnnouncement';
import type { StoreRoute } from '@network/billing/service';
import { billingService } from '@platform/billing';
import type { Answer } from '@store/billing';
import { answerWording } from './wording';

const TONES = { granted: 'green', refused: 'red', store: 'notice' } as const;

/** The app store may have an offer code with the same text as ours. */
const WORTH_TRYING_IN_STORE: RefusalReason[] = ['unknown', 'wrong_store'];

interface Props {
  answer: Answer;
  onStore: (code: string, via: StoreRoute) => void;
}

export const CodeAnswer = ({ answer, onStore }: Props) => {
  const { t } = useTranslation('billing');
  const { code, shown, reply, bought } = answer;
  const wording = answerWording(answer);
  // The strip says a grant or a refusal itself.
  useAnnouncement(reply.outcome === 'store' && !bought ? wording.text : undefined);
  if (bought) return <Strip tone="green" testID="code-bought" {...wording} />;

  const tone = TONES[reply.outcome];
  const store = billingService().storefront?.store;
  const worthTrying = reply.outcome === 'refused' && WORTH_TRYING_IN_STORE.includes(reply.reason);
  const handover =
    reply.outcome === 'store' ? reply : worthTrying && { code, via: 'link' as const };
  return (
    <Strip tone={tone} testID={`code-${reply.outcome}`} {...wording}>
      <Column gap="s">
        <Txt variant="raw" ink={tone} selectable>
          {reply.outcome === 'store' ? reply.code : shown}
        </Txt>
        {store && handover && (
          <Button
            kind="outlined"
            label={t(worthTrying ? 'code.tryStore' : 'code.openStore', {
              store: STORE_NAMES[store],
            })}
            onPress={() => onStore(handover.code, handover.via)}
          />
        )}
        {store === 'play' && worthTrying && (
          <Column gap="none">
            <Txt variant="small" ink={tone}>
              {t('code.playShared')}
            </Txt>
            <Button
              kind="link"
              label={t('code.trySheet')}
              onPress={() => onStore(code, 'purchase_sheet')}
            />
          </Column>
        )}
      </Column>
    </Strip>
  );
};
