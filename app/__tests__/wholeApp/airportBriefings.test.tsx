import './runningApp';
import { screen, within } from '@testing-library/react-native/pure';
import { fillIn, find, press, see, seeId } from './pilot';

beforeAll(async () => {
  await press('I understand');
  await press(/^Home airport/);
  await fillIn({ 'Search airports': 'KDEN' });
  await press(/Denver International/);
  for (const button of ['Continue', 'Not now', 'Open my briefing']) await press(button);
});

test.each([
  ['KTEX', 'a closure', 'NO-GO', /airport is closed/],
  ['KPUB', 'a thunderstorm', 'NO-GO', /Thunderstorm at the field/],
  ['KBDU', 'no TAF', 'GO', /KBDU issues no TAF/],
  ['18V', 'no METAR', 'CAUTION', /18V has no weather station/],
])('%s is briefed with %s', async (id, _, verdict, reason) => {
  await press('Search airports');
  await fillIn({ 'Search airports': id });
  await press(new RegExp(`^${id}`));
  await find(() => screen.getByLabelText(new RegExp(`^${id}.*Airport details$`)));
  await find(() => within(screen.getByTestId('verdict-hero')).getByText(verdict));
  await see(reason);
  await seeId('disclaimer');
});
