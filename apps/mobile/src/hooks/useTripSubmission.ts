import type { ApiErrorCode, TripReference } from '@arribo/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useSubmission } from './useSubmission';
import type { RootStackParamList, TripParams } from '../navigation/types';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/store';
import { playErrorHaptic, playSuccessHaptic } from '../ui/haptics';

interface TripSubmissionOptions extends TripReference {
  successToast: TripParams['toast'];
  /** Called before returning to the Trip screen. */
  onFinish?(): void;
  onError?(code: ApiErrorCode): void;
}

/** Submits a change to a trip's booking. It returns to the Trip screen on success, or if the trip has changed. */
export function useTripSubmission({ tripId, taxpayerId, successToast, onFinish, onError }: TripSubmissionOptions) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { submitRequest, ...submission } = useSubmission();

  function returnToTrip(result: Pick<TripParams, 'toast' | 'conflict'>) {
    onFinish?.();
    if (navigation.isFocused()) navigation.popTo('Trip', { tripId, taxpayerId, ...result });
  }

  function handleError(code: ApiErrorCode) {
    playErrorHaptic();
    if (code === 'booking_changed' || code === 'trip_closed') returnToTrip({ conflict: code });
    else onError?.(code);
  }

  function submitChange(change: AppThunk) {
    return submitRequest(async () => {
      await dispatch(change);
      playSuccessHaptic();
      returnToTrip({ toast: successToast });
    }, handleError);
  }

  return { ...submission, submitChange };
}
