import { dayTime } from '../../../server/test/support';
import type { Phone } from './phone';

export const setWeather = async (stack, station: string, groups: string) => {
  stack.standin.weather.setMetars(
    station,
    `${station} ${dayTime(Date.now())}Z ${groups} 10/08 A3001`
  );
  await stack.refresh();
};

/** Plays the browser's notification tray, which a headless one lacks. It outlasts a restart. */
export async function fitTray({ page }: Phone, answer: 'granted' | 'denied') {
  const posted: { title: string; body: string }[] = [];
  await page.exposeFunction('posted', (push) => void posted.push(push));
  await page.addInitScript((given) => {
    window.tray = new Map();
    window.Notification = class {
      static get permission() {
        return localStorage.permission ?? 'default';
      }
      static requestPermission = async () => (localStorage.permission ??= given);
      constructor(title, { body, tag }) {
        this.close = () => window.tray.delete(tag);
        window.tray.set(tag, this);
        window.posted({ title, body });
      }
    };
  }, answer);
  return {
    posted,
    tap: (station: string) => page.evaluate((tag) => window.tray.get(tag).onclick(), station),
  };
}
