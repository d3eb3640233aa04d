import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';

import { ApiError, classifyAxiosError } from './apiError';
import type {
  Booking,
  BookingPage,
  CancelBookingRequest,
  CreateBookingRequest,
  Language,
  PushSubscription,
  PushSubscriptionRequest,
  SlotList,
  TripDetails,
} from './apiTypes';
import type { operations } from './generated/openapi';
import type { IdType } from './identifiers';
import { watchSlots, type SlotListener } from './liveSlots';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface TripQuery {
  taxpayerId: string;
  idType: IdType;
  idValue: string;
}

/** A trip, with a taxpayer number that is authorised to access it. */
export interface TripReference {
  tripId: string;
  taxpayerId: string;
}

/** A booking, with a taxpayer number that is authorised to access it. */
export interface BookingReference {
  bookingId: string;
  taxpayerId: string;
}

type BookingQuery = operations['listBookings']['parameters']['query'];

export type ApiClient = ReturnType<typeof createApiClient>;

/** Creates the slot service's client. Every request rejects with an ApiError. */
export function createApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS) {
  const http = createAxios({ baseURL: baseUrl });

  async function sendRequest<Body>(config: AxiosRequestConfig, callerSignal?: AbortSignal): Promise<Body> {
    // Android reports an expired axios `timeout` as a network error, so the deadline is an abort signal.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
    try {
      const response = await http.request<Body>({ ...config, signal });
      // The service never sends HTML: this is a page from a captive portal or a proxy.
      if (String(response.headers['content-type']).startsWith('text/html')) throw new ApiError('network_error');
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? new ApiError(classifyAxiosError(error)) : error;
    }
  }

  return {
    findTrip: ({ taxpayerId, idType, idValue }: TripQuery) =>
      sendRequest<TripDetails>({ url: '/trips', params: { taxpayerId, [idType]: idValue } }),

    getTrip: ({ tripId, taxpayerId }: TripReference, signal?: AbortSignal) =>
      sendRequest<TripDetails>({ url: `/trips/${tripId}`, params: { taxpayerId } }, signal),

    listSlots: (terminalId: string, signal?: AbortSignal) =>
      sendRequest<SlotList>({ url: `/terminals/${terminalId}/slots` }, signal),

    watchSlots: (terminalId: string, listener: SlotListener) =>
      watchSlots(http.getUri({ url: `/terminals/${terminalId}/slots/live` }).replace(/^http/, 'ws'), listener),

    createBooking: (data: CreateBookingRequest) => sendRequest<Booking>({ method: 'POST', url: '/bookings', data }),

    cancelBooking: (bookingId: string, data: CancelBookingRequest) =>
      sendRequest<Booking>({ method: 'POST', url: `/bookings/${bookingId}/cancel`, data }),

    listBookings: (params: BookingQuery, signal?: AbortSignal) =>
      sendRequest<BookingPage>({ url: '/bookings', params }, signal),

    getBooking: ({ bookingId, taxpayerId }: BookingReference, signal?: AbortSignal) =>
      sendRequest<Booking>({ url: `/bookings/${encodeURIComponent(bookingId)}`, params: { taxpayerId } }, signal),

    downloadReceipt: async ({ bookingId, taxpayerId }: BookingReference, language: Language) => {
      const pdf = await sendRequest<ArrayBuffer>({
        url: `/bookings/${bookingId}/receipt`,
        params: { taxpayerId },
        headers: { 'Accept-Language': language },
        responseType: 'arraybuffer',
      });
      return new Uint8Array(pdf);
    },

    createPushSubscription: (data: PushSubscriptionRequest) =>
      sendRequest<PushSubscription>({ method: 'POST', url: '/push-subscriptions', data }),

    deletePushSubscription: (subscriptionId: string) =>
      sendRequest({ method: 'DELETE', url: `/push-subscriptions/${subscriptionId}` }),
  };
}
