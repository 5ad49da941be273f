import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

/** Shows its children between `present` and `dismiss`, without gestures or animation. */
export function BottomSheetModal({ ref, children, onDismiss }: any) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = ({ children }: any) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export default View;
