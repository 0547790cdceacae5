import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props<Choice> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice[];
  value: Choice | undefined;
  onChange: (choice: Choice) => void;
  nameOf?: (choice: Choice) => string;
}

export const Pills = <Choice extends string | number>({
  label,
  choices,
  value,
  onChange,
  nameOf = String,
}: Props<Choice>) => {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice === value;
        return (
          <Tap
            key={choice}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice)}
            style={[styles.pill, chosen && styles.chosen]}>
            <Txt
              variant="small"
              ink={chosen ? 'title' : 'secondary'}
              weight={chosen ? 'bold' : 'medium'}>
              {nameOf(choice)}
            </Txt>
          </Tap>
        );
      })}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.accent },
}));
