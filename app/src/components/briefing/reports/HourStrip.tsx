import { formatLocal, formatZulu, formatZuluAndLocal, type TimeSpan } from '@preflight/core/time';
import { categoryText, type OutlookHour } from '@preflight/core/verdict';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CATEGORY_TONES } from '@assets/palettes';
import { themedStyles, useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Caption, Txt } from '@components/common/Txt';

interface Props {
  hours: OutlookHour[];
  window: TimeSpan;
  timeZone?: string;
}

/** The forecast's category hour by hour, with the hours that the verdict covers marked. */
export const HourStrip = ({ hours, window, timeZone }: Props) => {
  const { t } = useTranslation('briefing');
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.strip} testID="forecast-hours">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {hours.map((hour) => {
          const { from, category, outside } = hour;
          const { fill, onFill } = tones[CATEGORY_TONES[category]];
          const standing = t(outside ? 'forecast.outside' : 'forecast.within');
          return (
            <View
              key={from}
              accessible
              aria-label={`${formatZuluAndLocal(from, timeZone)}: ${categoryText(hour)}. ${standing}`}
              style={[styles.hour, from < window.to && styles.inWindow]}>
              <Txt variant="small" weight="bold" ink="title">
                {formatZulu(from).replace(':00', '')}
              </Txt>
              <Caption>{formatLocal(from, timeZone)?.slice(0, 5)}</Caption>
              <View style={[styles.category, { backgroundColor: fill }]}>
                <Txt variant="caption" weight="bold" style={{ color: onFill }}>
                  {category === 'UNKNOWN' ? t('forecast.unknownShort') : category}
                </Txt>
              </View>
              <Glyph icon={outside ? X : Check} ink={outside ? 'red' : 'green'} size={16} />
            </View>
          );
        })}
      </ScrollView>
      <Row wrap aria-hidden style={styles.key}>
        <Row gap="xs">
          <View style={[styles.swatch, styles.inWindow]} />
          <Caption>{t('forecast.inWindow')}</Caption>
        </Row>
        <Row gap="xs" style={styles.keyItem}>
          <Glyph icon={X} ink="red" size={14} />
          <Caption>{t('forecast.outside')}</Caption>
        </Row>
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  hour: {
    alignItems: 'center',
    width: 49 * scale,
    paddingVertical: space.s,
    borderTopWidth: 3,
    borderTopColor: colors.panel,
  },
  inWindow: { backgroundColor: colors.selected, borderTopColor: colors.accent },
  category: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 1,
    marginVertical: 6,
    paddingVertical: space.s,
    borderRadius: 3,
  },
  keyItem: { flexShrink: 1 },
  key: { columnGap: space.l, rowGap: 0, paddingHorizontal: space.l, paddingVertical: space.s },
  swatch: { width: 14, height: 12, borderTopWidth: 3 },
}));
