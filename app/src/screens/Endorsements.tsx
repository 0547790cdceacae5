import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page } from '@components/common/Page';
import { Pills } from '@components/common/Pills';
import { Note } from '@components/common/Txt';
import { Advisor, type Question } from '@components/endorsements/Advisor';
import { LibraryList } from '@components/endorsements/LibraryList';
import { useEndorsements } from '@content/endorsements';
import { useAppSelector } from '@store/hooks';
import { selectAuthority } from '@store/settings';

const VIEWS = ['advisor', 'library'] as const;

export const Endorsements = () => {
  const { t } = useTranslation('endorsements');
  const library = useEndorsements();
  const authority = useAppSelector(selectAuthority);
  const [view, setView] = useState<(typeof VIEWS)[number]>('advisor');
  // Held here, so that a look at the library loses nothing typed.
  const [question, setQuestion] = useState<Question>({ text: '', asked: false });

  return (
    <Page title={t('title')}>
      <Pills
        label={t('view')}
        choices={VIEWS}
        value={view}
        onChange={setView}
        nameOf={(name) => t(name)}
      />
      {library ? (
        <>
          {view === 'advisor' ? (
            <Advisor
              library={library}
              authority={authority}
              question={question}
              onChange={setQuestion}
              onBrowse={() => setView('library')}
            />
          ) : (
            <LibraryList library={library} authority={authority} />
          )}
          <Note>{library.sources[authority]}</Note>
        </>
      ) : (
        <LoadingBlock height={240} />
      )}
    </Page>
  );
};
