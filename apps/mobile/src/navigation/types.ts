import type { Booking, Position, TripReference } from '@arribo/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Search: undefined;
  History: undefined;
  Alerts: { wasOpenedForRemovedTaxpayerId?: boolean } | undefined;
};

export interface TripParams {
  taxpayerId: string;
  tripId?: string;
  /** An alert names a booking, from which the screen finds `tripId`. */
  bookingId?: string;
  toast?: 'booked' | 'changed' | 'cancelled' | 'noMapsApp';
  /** Why the server refused the booking or cancellation from which the user returns. */
  conflict?: 'booking_changed' | 'trip_closed';
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Trip: TripParams;
  Position: TripReference;
  SlotPicker: TripReference & { position: Position };
  Cancel: { taxpayerId: string; booking: Booking };
  Receipt: { taxpayerId: string; booking: Booking };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
