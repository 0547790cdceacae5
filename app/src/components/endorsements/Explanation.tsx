import type { Endorsement } from '@preflight/core/endorsements';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';

/** An endorsement's library text, time limit and regulation. */
export const Explanation = ({ endorsement }: { endorsement: Endorsement }) => {
  const { t } = useTranslation('endorsements');
  const { plainText, timeLimit, regulation } = endorsement;
  return (
    <Column gap="xs">
      <Txt>{plainText}</Txt>
      {!!timeLimit && (
        <Txt variant="small" weight="medium">
          {t('timeLimit', { limit: timeLimit })}
        </Txt>
      )}
      <Note>{regulation}</Note>
    </Column>
  );
};
