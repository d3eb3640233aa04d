import { parseTripIdentifier, type IdType } from '@arribo/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SearchFormValues } from './useSearchForm';
import { FileTextIcon, TruckIcon } from '../../ui/icons';
import { TextField } from '../../ui/TextField';

export const ID_TYPE_ICONS = { ctg: FileTextIcon, plate: TruckIcon };

export function IdentifierField({ idType, onSubmit }: { idType: IdType; onSubmit(): void }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<SearchFormValues, IdType>({
    name: idType,
    rules: {
      validate: (input, values) =>
        values.idType !== idType || parseTripIdentifier(idType, input) !== null || t(`search.${idType}.invalid`),
    },
  });
  const identifier = parseTripIdentifier(idType, value);

  return (
    <TextField
      ref={ref}
      label={t(`search.${idType}.label`)}
      hint={t(`search.${idType}.hint`)}
      icon={ID_TYPE_ICONS[idType]}
      value={value}
      onChangeText={onChange}
      onBlur={() => identifier && onChange(identifier)}
      onSubmitEditing={() => onSubmit()}
      error={error?.message}
      isValid={identifier !== null}
      inputMode={idType === 'ctg' ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
