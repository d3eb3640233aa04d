import {
  formatTaxpayerId,
  parseTaxpayerId,
  parseTripIdentifier,
  type IdType,
  type TripQuery,
  type TripReference,
} from '@arribo/core';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSubmission } from '../../hooks/useSubmission';
import { clearCache } from '../../store/cacheThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecentSearches } from '../../store/tripsSlice';
import { searchTrip } from '../../store/tripThunks';
import { playErrorHaptic } from '../../ui/haptics';

/** Each identifier type keeps its own text, so that switching type loses nothing. */
export interface SearchFormValues extends Record<IdType, string> {
  taxpayerId: string;
  idType: IdType;
}

const EMPTY_VALUES: SearchFormValues = { taxpayerId: '', idType: 'ctg', ctg: '', plate: '' };

export function useSearchForm(onFound: (reference: TripReference) => void) {
  const dispatch = useAppDispatch();
  const [lastSearch] = useAppSelector(selectRecentSearches);
  const { errorCode, isPending, submitRequest, clearError } = useSubmission();
  const form = useForm<SearchFormValues>({
    defaultValues: lastSearch
      ? { ...EMPTY_VALUES, taxpayerId: formatTaxpayerId(lastSearch.taxpayerId), idType: lastSearch.idType }
      : EMPTY_VALUES,
  });
  const idType = useWatch({ control: form.control, name: 'idType' });

  function runSearch(query: TripQuery) {
    return submitRequest(async () => {
      Keyboard.dismiss();
      form.clearErrors();
      form.setValue('taxpayerId', formatTaxpayerId(query.taxpayerId));
      form.setValue('idType', query.idType);
      form.setValue(query.idType, query.idValue);
      onFound(await dispatch(searchTrip(query)));
    }, playErrorHaptic);
  }

  const submitSearch = form.handleSubmit(async (values) => {
    const taxpayerId = parseTaxpayerId(values.taxpayerId);
    const idValue = parseTripIdentifier(idType, values[idType]);
    if (taxpayerId && idValue) await runSearch({ taxpayerId, idType, idValue });
  }, clearError);

  function clearSearches() {
    form.reset(EMPTY_VALUES);
    clearError();
    void dispatch(clearCache());
  }

  return {
    form,
    idType,
    errorCode,
    isPending,
    selectIdType: (value: IdType) => form.setValue('idType', value),
    submitSearch,
    repeatSearch: runSearch,
    clearSearches,
  };
}
