import { Pills } from '@components/common/Pills';
import { useAppSelector } from '@store/hooks';
import { selectMinimumSets } from '@store/settings';

interface Props {
  label: string;
  value: string | undefined;
  onChange: (id: string) => void;
}

/** The pilot's sets of minimums, by name. */
export const SetPills = (pills: Props) => {
  const names = new Map(useAppSelector(selectMinimumSets).map(({ id, name }) => [id, name]));
  return <Pills choices={[...names.keys()]} nameOf={(id) => names.get(id)!} {...pills} />;
};
