import { useIsFocused } from '@react-navigation/native';

import { selectIsForeground, selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

/** True while the screen is focused, the app is in the foreground and the phone has a connection. */
export function useCanFetch(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);
  return isFocused && isForeground && isOnline;
}
