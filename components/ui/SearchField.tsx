import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      suffix={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clear')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
