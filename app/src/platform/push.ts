import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { i18n } from '@i18n';
import type { PushService, PushTarget } from './pushService';

const CHANNEL = 'minimums';

const targetSchema = z.object({ station: z.string(), routeId: z.string().optional() });

let open: ((target: PushTarget) => void) | undefined;
/** A tap that came before the screens were ready. */
let waiting: Notification | undefined;

function follow(notification: Notification | undefined): void {
  waiting = open ? undefined : notification;
  const target = targetSchema.safeParse(notification?.data).data;
  if (target) open?.(target);
}

function hear({ type, detail }: Event): void {
  if (type === EventType.PRESS) follow(detail.notification);
}

/** Notifee wants this before any screen, since a tap may be what starts the app. */
export function listenForTaps(): void {
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(async (event) => hear(event));
}

// Android reads a notification's words as HTML.
const asHtml = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
const asShown = (text: string) => (Platform.OS === 'android' ? asHtml(text) : text);

export const pushService: PushService = {
  async schedule({ id, title, body, target: { station, routeId } }) {
    const name = i18n.t('alerts:toggle');
    await notifee.createChannel({ id: CHANNEL, name, importance: AndroidImportance.HIGH });
    await notifee.displayNotification({
      id,
      title: asShown(title),
      body: asShown(body),
      // Notifee refuses a value that is undefined.
      data: { station, ...(routeId && { routeId }) },
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        showTimestamp: true,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      },
      ios: { sound: 'default' },
    });
  },

  cancel: (id) => notifee.cancelNotification(id),

  async permission(options) {
    const { authorizationStatus } = await (options?.ask
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    const allowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return allowed && !(await notifee.isChannelBlocked(CHANNEL)) ? 'granted' : 'refused';
  },

  onOpened(listener) {
    open = listener;
    if (waiting) follow(waiting);
    // iOS sends the tap that started the app as an event; Android may only keep it here.
    else if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => follow(initial?.notification));
    }
    return () => (open = undefined);
  },

  openSettings: () => void Linking.openSettings(),
};
