import { decodePasted } from '@preflight/core/pasted';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { PastedPanel } from '@components/briefing/PastedPanel';
import { EmptyState } from '@components/common/EmptyState';
import { Field } from '@components/common/Field';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column } from '@components/common/Layout';
import { Page, pageStyles } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export const DecodeText = () => {
  const { t } = useTranslation('briefing');
  const units = useAppSelector(selectUnits);
  const [text, setText] = useState('');
  const settled = useDeferredValue(text);
  const { items, wording, now } = useMemo(() => {
    const now = Date.now();
    return { items: decodePasted(settled, now), wording: { units }, now };
  }, [settled, units]);

  const form = (
    <Column>
      <Panel>
        <Field
          multiline
          label={t('decode.label')}
          hint={t('decode.hint')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Panel>
      {items.length > 0 && <Strip tone="notice" text={t('decode.caveat')} />}
    </Column>
  );
  return (
    <Page
      list
      title={t('decode.title')}
      actions={
        text !== '' && (
          <GlyphButton icon={X} label={t('decode.clear')} onPress={() => setText('')} />
        )
      }>
      <FlatList
        data={items}
        renderItem={({ item }) => <PastedPanel item={item} wording={wording} now={now} />}
        initialNumToRender={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={form}
        ListEmptyComponent={
          <EmptyState
            icon={ClipboardPaste}
            title={t('decode.empty')}
            text={t('decode.emptyHelp')}
          />
        }
        contentContainerStyle={[pageStyles.column, pageStyles.spaced]}
      />
    </Page>
  );
};
