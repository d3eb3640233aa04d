import { NotificationCard } from '@arribo/mobile/src/components/NotificationCard';
import { Touchable } from '@arribo/mobile/src/ui/Touchable';
import axios from 'axios';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FakePushGateway } from './FakePushGateway';

const POLL_INTERVAL_MS = 1_000;
const DISPLAY_DURATION_MS = 8_000;

interface RecordedSend {
  id: number;
  token: string;
  title: string;
  body: string;
  bookingId: string;
  subscriptionId: string;
}

/** Stands in for the system's notification banner: shows each alert that the development server sends to this device. */
export function FakeNotificationBanner({ apiUrl, pushGateway }: { apiUrl: string; pushGateway: FakePushGateway }) {
  const [send, setSend] = useState<RecordedSend | null>(null);

  useEffect(() => {
    // Infinity until the first response, so that alerts sent before launch are not shown again.
    let lastSeenId = Infinity;
    async function fetchSends() {
      const { data } = await axios.get<{ sends: RecordedSend[] }>(`${apiUrl}/dev/push/sends`);
      const newSend = data.sends.findLast(({ id, token }) => id > lastSeenId && token === pushGateway.token);
      lastSeenId = data.sends.at(-1)?.id ?? 0;
      if (newSend) setSend(newSend);
    }
    // A failed poll needs no handling: the next one follows.
    const pollSends = () => void fetchSends().catch(() => undefined);
    pollSends();
    const timer = setInterval(pollSends, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl, pushGateway]);

  useEffect(() => {
    const timer = setTimeout(() => setSend(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [send]);

  function openNotification({ bookingId, subscriptionId }: RecordedSend) {
    setSend(null);
    pushGateway.openNotification({ bookingId, subscriptionId });
  }

  if (!send) return null;
  return (
    <Touchable onPress={() => openNotification(send)} style={styles.banner}>
      <NotificationCard title={send.title} body={send.body} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: Constants.statusBarHeight + 8, left: 8, right: 8 },
});
