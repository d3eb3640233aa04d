import { formatTaxpayerId, normalizeTaxpayerId } from '@arribo/core';
import { FormProvider, useForm } from 'react-hook-form';

import { TaxpayerIdField } from './TaxpayerIdField';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IdCardIcon } from '../ui/icons';
import { Row } from '../ui/Row';

interface TaxpayerIdSheetProps {
  title: string;
  submitLabel: string;
  /** Numbers that one tap submits. */
  suggestions: string[];
  validate?(taxpayerId: string): string | undefined;
  onSubmit(taxpayerId: string): void;
  onClose(): void;
}

export function TaxpayerIdSheet({
  title,
  submitLabel,
  suggestions,
  validate,
  onSubmit,
  onClose,
}: TaxpayerIdSheetProps) {
  const form = useForm({ defaultValues: { taxpayerId: '' } });

  function submitTaxpayerId(taxpayerId: string) {
    onClose();
    onSubmit(taxpayerId);
  }

  const submitForm = form.handleSubmit(({ taxpayerId }) => submitTaxpayerId(normalizeTaxpayerId(taxpayerId)));

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FormProvider {...form}>
        <TaxpayerIdField validate={validate} returnKeyType="done" onSubmitEditing={() => submitForm()} />
      </FormProvider>
      {suggestions.length > 0 && (
        <Row wraps>
          {suggestions.map((taxpayerId) => (
            <Chip
              key={taxpayerId}
              icon={IdCardIcon}
              label={formatTaxpayerId(taxpayerId)}
              onPress={() => submitTaxpayerId(taxpayerId)}
            />
          ))}
        </Row>
      )}
      <Button label={submitLabel} onPress={submitForm} />
    </BottomSheet>
  );
}
