import { applySlotUpdate, type LiveSlotsMessage } from '@arribo/core';
import { useCallback, useEffect, useReducer, useState } from 'react';

import { useCanFetch } from '../../hooks/useCanFetch';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../services/ServicesContext';
import { serverTimeReceived } from '../../store/deviceSlice';
import { useAppDispatch } from '../../store/hooks';

/** Loads a terminal's week of slots in one request, then keeps it current over a WebSocket. */
export function useSlots(terminalId: string) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const [slotList, updateSlotList] = useReducer(applySlotUpdate, null);
  const [isLive, setIsLive] = useState(false);

  const handleUpdate = useCallback(
    (update: LiveSlotsMessage) => {
      dispatch(serverTimeReceived(update.serverTime));
      updateSlotList(update);
    },
    [dispatch],
  );

  const query = useQuery(
    useCallback(
      async (signal) => handleUpdate({ ...(await api.listSlots(terminalId, signal)), isPartial: false }),
      [api, handleUpdate, terminalId],
    ),
  );

  // The socket's first message repeats the week, uncompressed on iOS. On a slow link it must not delay the request.
  const shouldWatch = useCanFetch() && slotList !== null;
  useEffect(() => {
    if (!shouldWatch) return;
    const stopWatching = api.watchSlots(terminalId, {
      onMessage(message) {
        handleUpdate(message);
        setIsLive(true);
      },
      onDisconnect: () => setIsLive(false),
    });
    return () => {
      stopWatching();
      setIsLive(false);
    };
  }, [api, handleUpdate, shouldWatch, terminalId]);

  return { slots: slotList?.slots, isLive, query };
}
