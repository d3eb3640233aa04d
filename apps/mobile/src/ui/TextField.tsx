import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { CircleCheckIcon, type LucideIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  icon?: LucideIcon;
  unit?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  counter?: string;
  isValid?: boolean;
  returnKeyType: 'next' | 'search' | 'done';
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, icon, unit, hint, error, counter, isValid, onBlur, style, ...inputProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const frameStyles = useFieldFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <Row gap={10} style={[frameStyles.frame, isFocused && frameStyles.focused, !!error && frameStyles.invalid]}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          // An iOS number pad has no return key, and the button that replaces it defaults to English.
          inputAccessoryViewButtonLabel={t(`keyboard.${inputProps.returnKeyType}`)}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
        />
        {unit !== undefined && <Text color="textSecondary">{unit}</Text>}
        {isValid && <Icon icon={CircleCheckIcon} color="success" />}
      </Row>
      {message !== undefined && (
        <Row style={styles.footer}>
          <Text variant="caption" color={error ? 'link' : 'textSecondary'} style={styles.message}>
            {message}
          </Text>
          {counter !== undefined && (
            <Text variant="caption" color="textSecondary">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

export const useFieldFrameStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary, boxShadow: `0 0 0 1px ${colors.textPrimary}` },
  invalid: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
}));

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: 18,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 140, fontSize: 16, textAlignVertical: 'top' },
  footer: { alignItems: 'flex-start' },
  message: { flex: 1 },
}));
