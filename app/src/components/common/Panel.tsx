import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Row } from './Layout';
import { Txt } from './Txt';

interface Props extends ViewProps {
  title?: string;
  /** At the right of the title band: an update time, a count or a button. */
  aside?: ReactNode;
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
}

export const Panel = ({ title, aside, flush, style, children, ...view }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...view}>
      {title !== undefined && (
        <Row wrap spread style={styles.band}>
          <Txt variant="title" ink="title" role="heading" style={styles.title}>
            {title}
          </Txt>
          {aside}
        </Row>
      )}
      <View style={!flush && styles.body}>{children}</View>
    </View>
  );
};

const useStyles = themedStyles(({ colors, highContrast }) => ({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    borderWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
    boxShadow: `-2px 2px 16px ${colors.shadow}`,
    overflow: 'hidden',
  },
  band: {
    rowGap: 0,
    paddingHorizontal: space.l,
    backgroundColor: colors.band,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { paddingVertical: 11 },
  body: { padding: space.l, gap: space.m },
}));
