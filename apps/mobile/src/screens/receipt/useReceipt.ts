import { useCallback, useEffect, useState } from 'react';

import { useQuery } from '../../hooks/useQuery';
import { useSubmission } from '../../hooks/useSubmission';
import type { RootStackParamList } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { refreshBooking } from '../../store/bookingThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isReceiptOutdated } from '../../store/receiptsSlice';
import { loadReceipt, readSavedReceipt, type ReceiptPdf } from '../../store/receiptThunks';
import { selectCachedBooking } from '../../store/selectors';

export type ReceiptState = ReturnType<typeof useReceipt>;

/** Shows the saved PDF at once, then checks the booking with the server and replaces the PDF if it has changed. */
export function useReceipt({ booking: initialBooking, taxpayerId }: RootStackParamList['Receipt']) {
  const dispatch = useAppDispatch();
  const { receiptStorage } = useServices();
  const bookingId = initialBooking.id;
  const booking = useAppSelector((state) => selectCachedBooking(state, bookingId)) ?? initialBooking;
  const [savedPdf, setSavedPdf] = useState<ReceiptPdf | null>();
  const [checkedPdf, setCheckedPdf] = useState<ReceiptPdf>();
  const sharing = useSubmission();

  useEffect(() => {
    void dispatch(readSavedReceipt(bookingId)).then(setSavedPdf);
  }, [bookingId, dispatch]);

  const query = useQuery(
    useCallback(
      async (signal) => {
        const latestBooking = await dispatch(refreshBooking({ bookingId, taxpayerId }, signal));
        setCheckedPdf(await dispatch(loadReceipt(latestBooking, taxpayerId)));
      },
      [bookingId, dispatch, taxpayerId],
    ),
  );

  const pdf = checkedPdf ?? savedPdf;
  const isOutdated = !!pdf && isReceiptOutdated(pdf.version, booking);
  const sharePath = isOutdated ? null : pdf?.localPath;

  async function shareReceipt() {
    if (sharePath) await sharing.submitRequest(() => receiptStorage.shareFile(sharePath));
  }

  return {
    booking,
    pdf,
    query: { ...query, isLoading: query.isLoading || savedPdf === undefined },
    isOutdated,
    canShare: !!sharePath,
    hasShareFailed: sharing.errorCode !== null,
    shareReceipt,
  };
}
