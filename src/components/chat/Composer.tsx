import { type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { fonts, MAX_FONT_SCALE } from '../../config/typography';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionGradient } from '../ActionGradient';
import { AppText } from '../AppText';
import { SheetAwareInput } from '../form/SheetAwareInput';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const MAX_CHARACTER_COUNT = 2000;
const MIN_CHARACTER_COUNT_FOR_COUNTER = 1800;

interface ComposerProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSend(): void;
  inputRef: Ref<TextInput>;
}

export function Composer(props: ComposerProps): ReactElement {
  const { label, value, onChangeText, onSend, inputRef } = props;
  const characterCount = [...value.trim()].length;
  const isTooLong = characterCount > MAX_CHARACTER_COUNT;
  const canSend = useIsOnline() && characterCount > 0 && !isTooLong;

  return (
    <Column gap={4}>
      {characterCount >= MIN_CHARACTER_COUNT_FOR_COUNTER && (
        <AppText variant="caption" color={isTooLong ? 'error' : 'caption'} isCentered>
          {characterCount.toLocaleString('en-US')} / {MAX_CHARACTER_COUNT.toLocaleString('en-US')}
        </AppText>
      )}
      <Row style={styles.row}>
        <SheetAwareInput
          ref={inputRef}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.caption}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable aria-label="Send" disabled={!canSend} onPress={onSend} style={styles.button}>
          {canSend && <ActionGradient />}
          <Icon name="arrow-up" size={26} color={canSend ? 'onAccent' : 'disabled'} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.button,
    maxHeight: 132,
    paddingHorizontal: 18,
    paddingTop: 15,
    paddingBottom: 15,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.input,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
