import { formatTaxpayerId, normalizeTaxpayerId, parseTaxpayerId, TAXPAYER_ID_LENGTH } from '@arribo/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IdCardIcon } from '../ui/icons';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface TaxpayerIdFieldProps extends Pick<TextFieldProps, 'returnKeyType' | 'onSubmitEditing'> {
  /** Returns an error message for a valid number that the form still refuses. */
  validate?(taxpayerId: string): string | undefined;
}

/** The `taxpayerId` field of the enclosing FormProvider. */
export function TaxpayerIdField({ validate, ...fieldProps }: TaxpayerIdFieldProps) {
  const { t } = useTranslation();

  function validateInput(input: string) {
    const taxpayerId = parseTaxpayerId(input);
    if (taxpayerId) return validate?.(taxpayerId);
    const hasValidLength = normalizeTaxpayerId(input).length === TAXPAYER_ID_LENGTH;
    return hasValidLength ? t('taxpayerId.invalid') : t('taxpayerId.wrongLength');
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<{ taxpayerId: string }>({ name: 'taxpayerId', rules: { validate: validateInput } });
  const taxpayerId = parseTaxpayerId(value);

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      label={t('taxpayerId.label')}
      icon={IdCardIcon}
      value={value}
      onChangeText={onChange}
      onBlur={() => taxpayerId && onChange(formatTaxpayerId(taxpayerId))}
      error={error?.message}
      isValid={taxpayerId !== null && !error}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
