import type { Runway, RunwayEnd } from '@preflight/core/airports';
import { formatDegrees, formatLength } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Fact } from '@components/common/Fact';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export const RunwayFacts = ({ runway }: { runway: Runway }) => {
  const { t } = useTranslation(['airports', 'common']);
  const units = useAppSelector(selectUnits);
  const { ident, lengthFt, widthFt, surface, ends } = runway;
  const missing = t('common:missing');
  const lengthOf = (feet?: number) => (feet === undefined ? missing : formatLength(feet, units));
  const headingOf = ({ headingDeg, headingEstimated }: RunwayEnd) => {
    if (headingDeg === undefined) return missing;
    const heading = formatDegrees(headingDeg);
    return headingEstimated ? t('details.estimated', { heading }) : heading;
  };
  return (
    <Column gap="xs">
      <Txt weight="bold" ink="title">
        {ident ? t('details.runway', { ident }) : t('details.unnamedRunway')}
      </Txt>
      <Fact name={t('details.size')} value={`${lengthOf(lengthFt)} × ${lengthOf(widthFt)}`} />
      <Fact name={t('details.surface')} value={surface ?? missing} />
      <Fact name={t('details.headings')} value={ends.map(headingOf).join(' / ') || missing} />
    </Column>
  );
};
