import { use, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { themedStyles, useColors } from '../../styles/theme.js';
import { FONTS, RADIUS, SPACE } from '../../styles/tokens.js';
import { Column } from './layout.js';
import { KeepInView } from './Scroller.js';
import { Text } from './Text.js';

export function Input({ isInvalid, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [hasFocus, setFocus] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      onFocus={() => {
        setFocus(true);
        onFocus?.();
      }}
      onBlur={() => {
        setFocus(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        props.multiline && styles.tall,
        hasFocus && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...props}
    />
  );
}

/** A form's text field. `parse` is its one rule, from utils/input. */
export function Field({ control, name, parse, label, hint, children, ...inputProps }) {
  const validate = (text) => parse(text).error ?? true;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  const keepInView = use(KeepInView);
  const frame = useRef(null);
  useAnnouncement(error?.message);

  return (
    <Column gap="sm" ref={frame} collapsable={false}>
      <Text variant="label">{label}</Text>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onFocus={() => keepInView(frame)}
        onBlur={() => {
          keepInView(null);
          onBlur();
        }}
        {...inputProps}
      />
      {(error || hint) && (
        <Text variant="caption" color={error ? 'no' : 'muted'} role={error && 'alert'}>
          {error?.message ?? hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  tall: { minHeight: 72, maxHeight: 140, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.no, outlineColor: colors.no },
}));
