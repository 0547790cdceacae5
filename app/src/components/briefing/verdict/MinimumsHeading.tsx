import { minimumsTitle, type BriefingRequest } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { Row } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { SetPills } from '@components/settings/SetPills';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectChosenSet, selectMinimumSets, settingsChanged } from '@store/settings';

interface Props {
  request: BriefingRequest;
  /** Absent for a saved briefing, which keeps its own set. */
  onEdit?: () => void;
}

/** Names the set that the verdict is judged by. With several, one tap switches. */
export const MinimumsHeading = ({ request, onEdit }: Props) => {
  const { t } = useTranslation(['briefing', 'timeline']);
  const dispatch = useAppDispatch();
  const sets = useAppSelector(selectMinimumSets);
  const chosen = useAppSelector(selectChosenSet);
  const label = t(request.defaults ? 'margins.set' : 'margins.edit');
  return (
    <Row wrap spread gap="none" style={styles.heading} testID="minimums-in-use">
      {onEdit && sets.length > 1 ? (
        <View style={styles.sets}>
          <SetPills
            label={t('timeline:sets')}
            value={chosen?.id}
            onChange={(chosenSetId) => dispatch(settingsChanged({ chosenSetId }))}
          />
        </View>
      ) : (
        <Txt variant="small" weight="medium" ink="secondary" role="heading" style={styles.words}>
          {minimumsTitle(request)}
        </Txt>
      )}
      {onEdit && (
        <Button kind="link" label={label} aria-label={t('margins.editLabel')} onPress={onEdit} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, alignContent: 'center', paddingHorizontal: space.s },
  sets: { flex: 1, paddingLeft: space.xs, paddingVertical: space.s },
  words: { padding: space.s },
});
