import { proInstall } from './billing';
import type { Phone } from './phone';
import { fillIn, TRAINER } from './records';

/** The stored rows of a Pro install with one aircraft. */
export const proPilot = async (stack) => ({
  ...(await proInstall(stack)),
  aircraft: { list: [TRAINER] },
});

/** From the Route tab's form, which starts at the home airport. */
export async function buildRoute(phone: Phone, values: Record<string, string> = {}) {
  await fillIn(phone, { To: 'KCOS', 'Cruise altitude': '13000', ...values });
  await phone.button('Build briefing').click();
}

export async function chooseLayer(phone: Phone, name: string) {
  await phone.button(/^Map layers/).click();
  await phone.choice(name).click();
  await phone.button(/^Close$/).click();
}
