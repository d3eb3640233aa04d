import type { components } from './generated/openapi';

type Schemas = components['schemas'];

export type Booking = Schemas['Booking'];
export type BookingPage = Schemas['BookingPage'];
export type BookingStatus = Schemas['BookingStatus'];
export type CancelBookingRequest = Schemas['CancelBookingRequest'];
export type CancelReason = Schemas['CancelReason'];
export type CreateBookingRequest = Schemas['CreateBookingRequest'];
export type ErrorBody = Schemas['Error'];
export type LiveSlotsMessage = Schemas['LiveSlotsMessage'];
/** A calendar day in a terminal's time zone, as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = Schemas['LocalDate'];
export type PositionMode = Schemas['PositionMode'];
export type PushSubscription = Schemas['PushSubscription'];
export type PushSubscriptionRequest = Schemas['PushSubscriptionRequest'];
export type Slot = Schemas['Slot'];
export type SlotList = Schemas['SlotList'];
export type Terminal = Schemas['Terminal'];
export type Trip = Schemas['Trip'];
export type TripDetails = Schemas['TripDetails'];

export type Language = NonNullable<PushSubscriptionRequest['locale']>;
