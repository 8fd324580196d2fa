import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <Field
      {...props}
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label={t('clearSearch')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
