import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchBox = (field: Props) => {
  const { t } = useTranslation();
  return (
    <Field
      labelHidden
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={100}
      before={<Glyph icon={Search} ink="secondary" size={20} />}
      after={
        field.value !== '' && (
          <GlyphButton icon={X} label={t('clearSearch')} onPress={() => field.onChangeText('')} />
        )
      }
      {...field}
    />
  );
};
