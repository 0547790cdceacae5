import {
  formatZulu,
  formatLocalAndZulu,
  HOUR,
  localClock,
  spansOverlap,
  type TimeSpan,
} from '@preflight/core/time';
import {
  categoryText,
  REPORT_NAMES,
  reportName,
  SUN_EVENT_NAMES,
  type OutlookHour,
} from '@preflight/core/verdict';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CATEGORY_TONES } from '@assets/palettes';
import { textStyle, themedStyles, useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Tap } from '@components/common/Tap';
import { Caption, Txt } from '@components/common/Txt';
import type { ChooseTime } from '../time/useChosenTime';

const HOUR_WIDTH = 49;
const MARKS = {
  GO: { icon: Check, ink: 'green' },
  CAUTION: { icon: TriangleAlert, ink: 'amber' },
  INCOMPLETE: { icon: CircleQuestionMark, ink: 'secondary' },
  soon: { icon: Hourglass, ink: 'red' },
  NO_GO: { icon: X, ink: 'red' },
} as const;
const KEYED = ['CAUTION', 'INCOMPLETE', 'NO_GO', 'soon'] as const;
const SUN_ICONS = { dawn: Moon, sunrise: Sunrise, sunset: Sunset, dusk: Moon };

interface Props {
  hours: OutlookHour[];
  window: TimeSpan;
  timeZone?: string;
  /** Absent for a saved briefing. */
  onChoose?: ChooseTime;
}

interface HourProps extends Omit<Props, 'hours'> {
  hour: OutlookHour;
  /** The same in every hour, so that the strip keeps its height as more of it is drawn. */
  lightHeight: number;
  /** Some hour is not from the field's own TAF, so each says whose it is. */
  named: boolean;
  /** The strip's own: `useTranslation` is slow to mount in each hour. */
  t: TFunction<['briefing', 'timeline']>;
}

const Hour = ({ hour, lightHeight, named, window, timeZone, onChoose, t }: HourProps) => {
  const styles = useStyles();
  const { from, category, night, sun, by } = hour;
  const isModel = by.report.kind === 'guidance';
  const { mark, reason } = hour.judged();
  const { fill, onFill, tint, text } = useTheme().tones[CATEGORY_TONES[category]];
  const inWindow = spansOverlap({ from, to: from + HOUR }, window);
  const [local, zulu] = [localClock(from, timeZone), formatZulu(from).replace(':00', '')];
  const spoken = [
    `${formatLocalAndZulu(from, timeZone)}: ${categoryText(hour)}, by ${reportName(by)}`,
    t(`timeline:marks.${mark}`),
    reason?.text.replace(/\.$/, ''),
    night && t('timeline:night'),
    ...sun.map(({ kind, at }) => `${SUN_EVENT_NAMES[kind]} ${formatLocalAndZulu(at, timeZone)}`),
  ];
  const Body = onChoose ? Tap : View;
  return (
    <Body
      accessible
      testID={`hour-${formatZulu(from)}`}
      aria-label={spoken.filter(Boolean).join('. ')}
      style={[styles.hour, inWindow && styles.inWindow]}
      {...(onChoose && {
        onPress: () => onChoose(from),
        accessibilityHint: t('timeline:chooseHint'),
      })}>
      <Txt variant="small" weight="bold" ink="title">
        {local ?? zulu}
      </Txt>
      {!!local && <Caption>{zulu}</Caption>}
      <Txt
        centred
        variant="caption"
        weight="bold"
        style={[
          styles.category,
          isModel
            ? { backgroundColor: tint, color: text }
            : { backgroundColor: fill, color: onFill },
        ]}>
        {category === 'UNKNOWN' ? t('forecast.unknownShort') : category}
      </Txt>
      <Glyph {...MARKS[mark]} size={16} />
      {named && by.neighbour && <Caption>{by.neighbour.stationIcao}</Caption>}
      {named && <Caption>{isModel ? t('timeline:model') : REPORT_NAMES.taf}</Caption>}
      <View style={[styles.light, { minHeight: lightHeight }]}>
        {sun.map(({ kind, at }) => (
          <Row key={kind} gap="none">
            <Glyph icon={SUN_ICONS[kind]} ink="secondary" size={12} />
            <Caption>{localClock(at, timeZone) ?? formatZulu(at)}</Caption>
          </Row>
        ))}
        {night && sun.length === 0 && <Glyph icon={Moon} ink="secondary" size={12} />}
      </View>
    </Body>
  );
};

/** The forecast hour by hour, with the hours that the verdict covers marked. A tap briefs one. */
export const HourStrip = ({ hours, ...shared }: Props) => {
  const { t } = useTranslation(['briefing', 'timeline']);
  const styles = useStyles();
  const list = useRef<FlatList<OutlookHour>>(null);
  const theme = useTheme();
  const width = HOUR_WIDTH * theme.scale;
  const lightLines = Math.max(0, ...hours.map(({ sun, night }) => sun.length || Number(night)));
  const lightHeight = lightLines * (textStyle(theme, 'caption').lineHeight ?? 0);
  const named = hours.some(({ by }) => by.neighbour ?? by.report.kind !== 'taf');
  const first = hours.findIndex(({ from }) => from + HOUR > shared.window.from);
  const offset = Math.max(0, first - 1) * width;
  const showWindow = () => void list.current?.scrollToOffset({ offset, animated: false });
  useEffect(showWindow, [offset]);
  const keyOf = (look: ComponentProps<typeof Glyph>, label: string) => (
    <Row key={label} gap="xs" style={styles.keyItem}>
      <Glyph {...look} size={14} />
      <Caption>{label}</Caption>
    </Row>
  );
  return (
    <View style={styles.strip} testID="forecast-hours">
      <FlatList
        ref={list}
        horizontal
        data={hours}
        keyExtractor={({ from }) => String(from)}
        renderItem={({ item }) => (
          <Hour hour={item} lightHeight={lightHeight} named={named} t={t} {...shared} />
        )}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={8}
        windowSize={3}
        onContentSizeChange={showWindow}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      />
      <Row wrap aria-hidden style={styles.key}>
        <Row gap="xs">
          <View style={[styles.swatch, styles.inWindow]} />
          <Caption>{t('forecast.inWindow')}</Caption>
        </Row>
        {KEYED.map((mark) => keyOf(MARKS[mark], t(`timeline:marks.${mark}`)))}
        {hours.some(({ night }) => night) &&
          keyOf({ icon: Moon, ink: 'secondary' }, t('timeline:night'))}
        {shared.onChoose && <Caption ink="accent">{t('timeline:tapAnHour')}</Caption>}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  hour: {
    alignItems: 'center',
    width: HOUR_WIDTH * scale,
    paddingVertical: space.s,
    borderTopWidth: 3,
    borderTopColor: colors.panel,
  },
  inWindow: { backgroundColor: colors.selected, borderTopColor: colors.accent },
  category: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    marginHorizontal: 1,
    marginVertical: 6,
    paddingVertical: space.s,
    borderRadius: 3,
  },
  light: { alignItems: 'center', marginTop: space.xs },
  keyItem: { flexShrink: 1 },
  key: { columnGap: space.l, rowGap: 0, paddingHorizontal: space.l, paddingVertical: space.xs },
  swatch: { width: 14, height: 12, borderTopWidth: 3 },
}));
