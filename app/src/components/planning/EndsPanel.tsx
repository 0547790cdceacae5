import type { RouteResult } from '@preflight/core/briefing';
import type { RouteEnd } from '@preflight/core/planning';
import { formatZuluAndLocal } from '@preflight/core/time';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VERDICT_TONES } from '@assets/palettes';
import { space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Button } from '@components/common/Button';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

export const EndsPanel = ({ result, live }: { result: RouteResult; live: boolean }) => {
  const { briefing } = result;
  const { now, defaults } = result.request;
  const { t } = useTranslation(['planning', 'briefing']);
  const screens = useScreens();
  const openBriefing = useOpenBriefing();

  const row = ({ role, briefing: { airport }, at, verdict }: RouteEnd, index: number) => (
    <ListRow
      key={index}
      title={`${airport.id} · ${airport.name}`}
      detail={
        t(`briefing.${role}`, {
          time: formatZuluAndLocal(at, airport.timeZone, now),
          context: briefing.navLog.total ? undefined : 'stillAir',
        }) + (verdict.judgedBy ? t('briefing.judgedBy', { by: verdict.judgedBy }) : '')
      }
      aside={
        <Row wrap>
          <CategoryBadge category={verdict.category.category} />
          {verdict.category.stale && <Badge quiet tone="red" label={t('briefing:stale')} />}
          <Badge quiet label={VERDICT_NAMES[verdict.goNoGo]} tone={VERDICT_TONES[verdict.goNoGo]} />
        </Row>
      }
      onPress={live ? () => openBriefing(airport.id, at) : undefined}
    />
  );

  return (
    <Panel flush title={t('briefing.airports')}>
      {briefing.visits.map(row)}
      {live && defaults && (
        <Row wrap spread gap="none" style={styles.defaults}>
          <Note>{t('briefing.defaults')}</Note>
          <Button
            kind="link"
            label={t('briefing.setMinimums')}
            onPress={() => screens.navigate('Minimums')}
          />
        </Row>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  defaults: { paddingLeft: space.l, paddingRight: space.s, paddingVertical: space.xs },
});
