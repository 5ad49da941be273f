import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../config/colors';
import { IconButton } from '../IconButton';

import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      icon="magnify"
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="caption"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -12, backgroundColor: colors.transparent },
});
