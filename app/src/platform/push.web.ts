import type { PushService, PushTarget } from './pushService';

const shown = new Map<string, Notification>();
let open: ((target: PushTarget) => void) | undefined;

export const pushService: PushService = {
  async schedule({ id, title, body, target }) {
    shown.get(id)?.close();
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      open?.(target);
    };
    shown.set(id, notification);
  },

  async cancel(id) {
    shown.get(id)?.close();
    shown.delete(id);
  },

  async permission(options) {
    if (!('Notification' in window)) return 'refused';
    const answer = options?.ask ? await Notification.requestPermission() : Notification.permission;
    return answer === 'granted' ? 'granted' : 'refused';
  },

  onOpened(listener) {
    open = listener;
    return () => (open = undefined);
  },
};
