import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';

/** Keeps its children out of sight until the pilot asks for them. */
export const Unfold = ({ label, children }: { label: string; children: ReactNode }) => {
  const { t } = useTranslation('briefing');
  const [open, setOpen] = useState(false);
  return (
    <>
      {open && children}
      <Tap row centred aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <Txt variant="small" weight="medium" ink="accent" centred>
          {open ? t('showFewer') : label}
        </Txt>
        <Glyph icon={open ? ChevronUp : ChevronDown} ink="accent" size={18} />
      </Tap>
    </>
  );
};

interface FewProps {
  rows: ReactNode[];
  label: (count: number) => string;
  first?: number;
}

/** The first rows of a list, with the others folded. A single one is not worth a fold. */
export const FirstFew = ({ rows, label, first = 3 }: FewProps) => {
  const folded = rows.slice(first);
  return (
    <>
      {rows.slice(0, first)}
      {folded.length > 1 ? <Unfold label={label(folded.length)}>{folded}</Unfold> : folded}
    </>
  );
};

const styles = StyleSheet.create({ toggle: { gap: space.xs, paddingHorizontal: space.l } });
