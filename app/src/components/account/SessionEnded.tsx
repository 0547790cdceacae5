import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@components/common/Button';
import { Strip } from '@components/common/Strip';
import { endSeen, selectEnded } from '@store/account';
import { useAppDispatch, useAppSelector } from '@store/hooks';

/** Says why the phone was signed out, and so why its Pro may be off. */
export const SessionEnded = () => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const ended = useAppSelector(selectEnded);
  if (!ended) return null;
  const text = t(ended.deleted ? 'ended.deleted' : 'ended.signedOut', ended);
  return (
    <ScrollView style={styles.notice}>
      <Strip edgeToEdge tone="amber" testID="session-ended" text={text}>
        <Button
          kind="link"
          label={t('ended.seen')}
          style={styles.button}
          onPress={() => dispatch(endSeen())}
        />
      </Strip>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // In large text it must not push the app, or its own button, off the screen.
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
