import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefingActions } from '@components/actions/BriefingActions';
import { BriefingBody, useBriefingResult } from '@components/briefing';
import { useChosenTime } from '@components/briefing/time/useChosenTime';
import { useChanges } from '@components/briefing/useChanges';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page, pageStyles } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Tap } from '@components/common/Tap';
import { Caption, Txt } from '@components/common/Txt';
import { useMinute } from '@device/clock';
import { useScreens } from '@navigators/routing';
import { useLiveSnapshot } from '@store/briefing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectBriefedId } from '@store/places';

export const Brief = () => {
  const { t } = useTranslation('briefing');
  const screens = useScreens();
  const id = useAppSelector(selectBriefedId);
  const { snapshot, loading, unknown, reload } = useLiveSnapshot(id);
  const now = useMinute();
  const { at, choose } = useChosenTime(id, now);
  const result = useBriefingResult(snapshot, now, { at });
  const changes = useChanges(id, result);
  const actions = useMemo(() => result && <BriefingActions result={result} />, [result]);
  const name = snapshot?.airport.name ?? '';
  const search = () => screens.navigate('Search', { opens: 'briefing' });

  return (
    <Page
      list
      title={
        <Tap
          aria-label={t('airportDetails', { id, name })}
          onPress={() => screens.navigate('AirportDetails', { id })}
          centred>
          <Txt variant="title" ink="title" testID="briefed-airport">
            {id}
          </Txt>
          {!!name && <Caption numberOfLines={1}>{name}</Caption>}
        </Tap>
      }
      leading={
        <GlyphButton
          icon={LocateFixed}
          label={t('nearby')}
          onPress={() => screens.navigate('Nearby')}
        />
      }
      actions={[
        <GlyphButton
          key="favourites"
          icon={Star}
          label={t('favourites')}
          onPress={() => screens.navigate('Favourites')}
        />,
        <GlyphButton key="search" icon={Search} label={t('search')} onPress={search} />,
      ]}>
      {result ? (
        <BriefingBody
          key={id}
          result={result}
          onEditMinimums={() => screens.navigate('Minimums')}
          onChooseTime={choose}
          refresh={{ loading, reload }}
          actions={actions}
          newNotams={changes?.newNotams}
          notes={
            changes && <Strip tone="notice" icon={History} text={changes.text} testID="changes" />
          }
        />
      ) : (
        <Column style={pageStyles.column}>
          {unknown ? (
            <EmptyState
              icon={Search}
              title={t('unknownAirport', { id })}
              text={t('unknownAirportHelp')}>
              <Button label={t('search')} onPress={search} />
            </EmptyState>
          ) : (
            <Column accessible role="progressbar" aria-label={t('loading', { id })}>
              {[260, 200, 120].map((height) => (
                <Panel key={height}>
                  <LoadingBlock height={height} />
                </Panel>
              ))}
            </Column>
          )}
        </Column>
      )}
    </Page>
  );
};
