import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '../overlays/IsInSheetContext';

/** A sheet moves above the keyboard only for its own input component. */
export function SheetAwareInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return <Input {...props} />;
}
