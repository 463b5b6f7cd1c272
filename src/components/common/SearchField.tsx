import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation('common');
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      label={t('clear')}
      variant="plain"
      tone="muted"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      suffix={clearButton}
      {...props}
    />
  );
}
