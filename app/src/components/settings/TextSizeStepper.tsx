import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { TEXT_SCALE } from '@assets/tokens';
import { GlyphButton } from '@components/common/GlyphButton';
import { Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Txt } from '@components/common/Txt';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSettings, settingsChanged } from '@store/settings';

export const TextSizeStepper = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { textScale } = useAppSelector(selectSettings);
  const percent = Math.round(textScale * 100);
  const change = (by: number) => dispatch(settingsChanged({ textScale: (percent + by) / 100 }));
  return (
    <ListRow
      title={t('textScale')}
      aside={
        <Row>
          <GlyphButton
            icon={Minus}
            repeatable
            label={t('smaller')}
            disabled={textScale <= TEXT_SCALE.min}
            onPress={() => change(-10)}
          />
          <Txt weight="bold" aria-live="polite">{`${percent}%`}</Txt>
          <GlyphButton
            icon={Plus}
            repeatable
            label={t('larger')}
            disabled={textScale >= TEXT_SCALE.max}
            onPress={() => change(10)}
          />
        </Row>
      }
    />
  );
};
