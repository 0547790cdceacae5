import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Row } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { useAnnouncement } from '@device/useAnnouncement';
import { codeDiscarded, type PendingCode } from '@store/billing';
import { refreshEntitlement } from '@store/billing/actions';
import { useAppDispatch } from '@store/hooks';

interface Props {
  waiting: PendingCode;
  sending: boolean;
  onRetry: () => void;
}

export const WaitingCode = ({ waiting, sending, onRetry }: Props) => {
  const { code, shown, trouble = '' } = waiting;
  const { t } = useTranslation(['billing', 'common']);
  const dispatch = useAppDispatch();
  const text = `${trouble} ${t('code.pendingText')}`.trim();
  useAnnouncement(`${t('code.pending')}. ${text}`);
  const discard = () => {
    dispatch(codeDiscarded(code));
    // It may have been granted after all, with only the reply lost.
    dispatch(refreshEntitlement());
  };
  return (
    <Strip tone="amber" icon={Clock} testID="code-pending" title={t('code.pending')} text={text}>
      <Txt variant="raw" ink="amber">
        {shown}
      </Txt>
      <Row wrap style={styles.actions}>
        <Button kind="outlined" label={t('common:retry')} busy={sending} onPress={onRetry} />
        <Button kind="link" label={t('code.discard')} disabled={sending} onPress={discard} />
      </Row>
    </Strip>
  );
};

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
