import { formatZulu } from '@preflight/core/time';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ThemeContext, themedStyles, useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column, Row } from '@components/common/Layout';
import { Pills } from '@components/common/Pills';
import { Txt } from '@components/common/Txt';
import { DemoLabel } from '@components/shell/DemoLabel';
import { StorageNotices } from '@components/shell/StorageNotices';
import { useMinute } from '@device/clock';
import { useKeepAwake } from '@platform/keepAwake';
import { BriefingPage } from './BriefingPage';
import { ChecklistPage } from './ChecklistPage';
import { Landscape } from './Landscape';
import { NavLogPage } from './NavLogPage';

/** On top of the pilot's text scale, for reading at arm's length. */
const ENLARGEMENT = 1.25;
const PAGES = { briefing: BriefingPage, navLog: NavLogPage, checklist: ChecklistPage };

export type PageName = keyof typeof PAGES;

interface Props {
  page: PageName;
  onPage: (page: PageName) => void;
  onClose: () => void;
}

/** Holds the screen awake for as long as it is mounted. */
export const Board = ({ page, onPage, onClose }: Props) => {
  const { t } = useTranslation('kneeboard');
  const styles = useStyles();
  const now = useMinute();
  const Shown = PAGES[page];
  const theme = useTheme();
  const enlarged = useMemo(() => ({ ...theme, scale: theme.scale * ENLARGEMENT }), [theme]);
  useKeepAwake();
  return (
    <Landscape label={t('title')} onClose={onClose}>
      <DemoLabel />
      <StorageNotices />
      <Row style={styles.bar}>
        <GlyphButton icon={X} label={t('close')} onPress={onClose} />
        <Column fill>
          <Pills
            label={t('title')}
            choices={Object.keys(PAGES) as PageName[]}
            nameOf={(name) => t(`pages.${name}`)}
            value={page}
            onChange={onPage}
          />
        </Column>
        <Txt variant="title">{formatZulu(now)}</Txt>
      </Row>
      <ScrollView key={page} contentContainerStyle={styles.page}>
        <ThemeContext value={enlarged}>
          <Shown now={now} />
        </ThemeContext>
      </ScrollView>
    </Landscape>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { gap: space.m, padding: space.m },
  bar: {
    padding: space.xs,
    paddingRight: space.l,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
