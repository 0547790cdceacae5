import { emptyText, sourceIn, type AirportBriefing } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Txt } from '@components/common/Txt';

/** The body of a flush panel whose source has nothing to list, with a dash unless that means "none". */
export const NothingListed = ({
  briefing,
  source,
}: {
  briefing: AirportBriefing;
  source: Parameters<typeof emptyText>[1];
}) => {
  const { t } = useTranslation();
  const isNone = sourceIn(briefing, source).status?.ok && (source === 'notam' || source === 'tfr');
  return (
    <Txt ink="secondary" style={styles.text}>
      {isNone ? '' : `${t('missing')} `}
      {emptyText(briefing, source)}
    </Txt>
  );
};

const styles = StyleSheet.create({ text: { padding: space.l } });
