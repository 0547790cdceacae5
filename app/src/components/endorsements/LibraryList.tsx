import { AUTHORITY_NAMES, type Authority } from '@preflight/core/authorities';
import {
  STAGE_NAMES,
  groupByStage,
  searchLibrary,
  type Endorsement,
  type EndorsementLibrary,
} from '@preflight/core/endorsements';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '@components/common/EmptyState';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { SearchBox } from '@components/common/SearchBox';
import { Sheet } from '@components/common/Sheet';
import { Txt } from '@components/common/Txt';
import { Explanation } from './Explanation';

const FIRST_ROWS = 12;

interface RowProps {
  endorsement: Endorsement;
  onOpen: (endorsement: Endorsement) => void;
}

const LibraryRow = memo(({ endorsement, onOpen }: RowProps) => (
  <ListRow
    testID={`endorsement-${endorsement.code}`}
    title={endorsement.title}
    detail={`${endorsement.code} · ${endorsement.regulation}`}
    onPress={() => {
      Keyboard.dismiss();
      onOpen(endorsement);
    }}
  />
));

interface Props {
  library: EndorsementLibrary;
  authority: Authority;
}

/** The whole library by stage or, for a search, the best matches first. */
export const LibraryList = ({ library, authority }: Props) => {
  const { t } = useTranslation('endorsements');
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<Endorsement>();
  const query = useDeferredValue(typed.trim());
  const found = useMemo(
    () => searchLibrary(library, query, authority),
    [library, query, authority]
  );
  // The first frame draws one screenful, and the rest follows.
  const shown = useDeferredValue(found, found.slice(0, FIRST_ROWS));

  const rowsOf = (endorsements: Endorsement[]) =>
    endorsements.map((entry) => (
      <LibraryRow key={entry.code} endorsement={entry} onOpen={setOpen} />
    ));

  return (
    <>
      <SearchBox
        label={t('search')}
        placeholder={t('searchExample')}
        hint={t('count', { count: found.length, authority: AUTHORITY_NAMES[authority] })}
        value={typed}
        onChangeText={setTyped}
      />
      {query === '' &&
        groupByStage(shown, ({ stage }) => stage).map(({ stage, items }) => (
          <Panel key={stage} flush title={STAGE_NAMES[stage]}>
            {rowsOf(items)}
          </Panel>
        ))}
      {query !== '' && found.length > 0 && <Panel flush>{rowsOf(found)}</Panel>}
      {found.length === 0 && (
        <EmptyState icon={SearchX} title={t('noneFound', { query })} text={t('noneFoundHint')} />
      )}
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(undefined)}>
          <Txt ink="secondary" weight="medium">
            {`${open.code} · ${STAGE_NAMES[open.stage]}`}
          </Txt>
          <Explanation endorsement={open} />
        </Sheet>
      )}
    </>
  );
};
