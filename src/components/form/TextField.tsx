import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { fonts, MAX_FONT_SCALE } from '../../config/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';

import { SheetAwareInput } from './SheetAwareInput';

// A press on the label focuses the input.
const LABEL_HIT_SLOP = { top: 24 };

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, icon, trailing, characterLimit, style, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const hasLabelAbove = props.value !== '' || props.placeholder !== undefined;
  // Code points, as the server counts them.
  const characterCount = [...props.value].length;

  return (
    <Column gap={6}>
      <Row
        gap={12}
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="caption" />}
        <Column isFlexible>
          {hasLabelAbove && (
            <AppText variant="status" color="caption" aria-hidden style={styles.label}>
              {label}
            </AppText>
          )}
          <SheetAwareInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholder={label}
            placeholderTextColor={colors.caption}
            selectionColor={colors.accent}
            hitSlop={LABEL_HIT_SLOP}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              props.onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              props.onBlur?.(event);
            }}
            style={[
              styles.input,
              hasLabelAbove && styles.inputBelowLabel,
              props.multiline && styles.multiline,
              style,
            ]}
          />
        </Column>
        {trailing}
      </Row>
      {Boolean(error ?? hint ?? characterLimit) && (
        <Row style={styles.footer}>
          <AppText
            variant="caption"
            color={error ? 'error' : 'caption'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {error ?? hint}
          </AppText>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'caption'}
            >
              {characterCount.toLocaleString('en-US')} / {characterLimit.toLocaleString('en-US')}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  label: { paddingTop: 8 },
  input: {
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: 16,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  inputBelowLabel: { minHeight: 30, paddingTop: 0, paddingBottom: 8 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  footer: { alignItems: 'flex-start', paddingHorizontal: 4 },
  message: { flex: 1 },
});
