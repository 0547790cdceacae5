import './runningApp';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native/pure';
import { writeFileSync } from 'node:fs';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { navigationRef } from '@navigators/routing';
import NativeHomeWidget from '@platform/specs/NativeHomeWidget';
import { everythingStored } from '../storedState';
import {
  back,
  drawRest,
  fillIn,
  flip,
  find,
  openTab,
  press,
  see,
  seeId,
  swipe,
  visited,
} from './pilot';

// One pilot's first hour, on React Native's own components, the real store and the real backend.
// Jest's phone has its system text at 200%. Each test goes on from where the one before it stopped.

test('Setup takes a home airport, a code and an account, and leads to Brief', async () => {
  await press('I understand');
  await press(/^Home airport/);
  await fillIn({ 'Search airports': 'KDEN' });
  await press(/Denver International/);
  await press('Continue');
  if (Platform.OS === 'android') {
    await see('Allow location');
    act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Continue');
  }
  await press('Allow location');
  await fillIn({ 'Offer code': 'TEST-ANNUAL' });
  await press('Redeem');
  await seeId('code-granted');
  await press('Sign in or create an account');
  await press('I am new', 'radio');
  await fillIn({ 'Email address': 'pilot@example.com', 'New password': 'a long password' });
  await press('Create account');
  await press('I have saved it');
  await press('Move to my account');
  await see('Moved to pilot@example.com.');
  await back();
  await press('Open my briefing');
  await press('Show it decoded in full');
  await see('Altimeter');
  await seeId('raw-metar');
  await drawRest('briefing');
  await press(/^Show all runways/);
  await seeId('trend');
  await seeId('disclaimer');
  await find(() =>
    expect(NativeHomeWidget.show).toHaveBeenCalledWith(expect.stringContaining('KDEN'))
  );
});

test('a briefing is shared, narrated, printed and saved', async () => {
  await press('Share');
  await press('Share this card');
  await find(() => expect(Share.open).toHaveBeenCalledTimes(1));
  await press('Close');
  await press('AI brief');
  await seeId('narrative');
  await press('Close');
  await press('PDF');
  await find(() => expect(Share.open).toHaveBeenCalledTimes(2));
  await press('Save to history');
  await see('Saved');
  await press('Choose a time');
  await swipe('forecast-hours', 800);
  await press(/^\d\d:00 local.*Night/);
  await seeId('chosen-time');
  await press('Save to history');
  await see('Saved');
  await press('Back to now');
});

test('other airports are found and briefed', async () => {
  await press(/^Nearby/);
  await see(/KBJC/);
  await back();
  await press('Search airports');
  await fillIn({ 'Search airports': 'KEGE' });
  await press('Add KEGE to favorites');
  await press(/^KEGE/);
  await see('NO-GO');
  await press(/^NO-GO.*inside/i);
  await press('Close');
  await press(/Airport details$/);
  await see(/Elevation/);
  await back();
  await press('Favorites');
  await seeId('favourite-KEGE');
  await back();
});

test('an aircraft is added and loaded', async () => {
  await openTab('Aircraft');
  await press('Add aircraft');
  await fillIn({
    'Tail number': 'N200PF',
    'Empty weight': '1495',
    'Empty arm': '101.4',
    'Max gross weight': '2200',
    'Cruise TAS': '110',
    'Usable fuel': '40',
    'Fuel arm': '96',
    'Fuel burn': '8',
  });
  await press('Add station');
  await fillIn({ Name: 'Seats', Arm: '64' }, 'Station 1');
  for (const [index, corner] of ['90 1400', '102 1400', '102 2200', '90 2200'].entries()) {
    const [Arm, Weight] = corner.split(' ');
    await fillIn({ Arm, Weight }, `Corner ${index + 1}`);
  }
  await press('Save');
  await press(/N200PF/);
  await fillIn({ Seats: '380', Fuel: '30' });
  await see('Within limits');
  await press('Duplicate as what-if');
  await fillIn({ Name: 'Less fuel', Fuel: '20' });
  await seeId('side-by-side');
});

test('a route is briefed, with its radar, and saved', async () => {
  await openTab('Route');
  await fillIn({ To: 'KCOS', 'Cruise altitude': '13000' });
  await press('Build briefing');
  await press(/^Map layers/);
  await press(/^Radar/, 'radio');
  await press('Close');
  await see(/^Radar at/);
  await press('Save route');
  await press('Save to history');
  await see('Saved');
});

test('a flight is logged', async () => {
  await openTab('Log');
  await press('Add flight');
  await fillIn({
    Aircraft: 'N200PF',
    From: 'KDEN',
    To: 'KCOS',
    'Total time': '1.2',
    'Day landings': '3',
  });
  await press('Choose the date');
  if (Platform.OS === 'ios') await press('Close');
  await flip('Holds');
  await press('Save');
  await see('1 flight');
  await press('Import and export');
  await see('Choose CSV file');
});

test('minimums, a checklist and alerts are set', async () => {
  await openTab('More');
  await press(/Personal minimums/);
  await fillIn({ 'Strongest steady wind': '1' });
  await back();
  await press('Keep editing');
  await press('Save');
  await press(/Personal minimums/);
  await press('Add a set');
  await fillIn({
    'Name of this set': 'Night',
    'Night ceiling': '5.000',
    'Shortest runway': '2500',
  });
  await press('Save');
  await press('Checklists');
  await press('Add checklist');
  await fillIn({ 'Checklist name': 'Trainer', 'Phase name': 'Takeoff', 'Item 1': 'Flaps' });
  await press('Save');
  await press(/Trainer/);
  await press(/Flaps/, 'checkbox');
  await back();
  await back();
  await press('Settings');
  await press('Dark', 'radio');
  await press('Larger text');
  await flip('High contrast');
  await flip('Minimums alerts');
  await see(
    Platform.OS === 'android' ? /battery use to Unrestricted/ : /No alert does not mean GO/
  );
  await see('Last check');
  await back();
});

test('the rest of More opens', async () => {
  await press('Kneeboard');
  await press('Nav log', 'radio');
  await see(/KCOS/);
  await press('Checklist', 'radio');
  await see('Flaps');
  await press('Close the kneeboard');
  await press('History');
  await press(/KDEN.*KCOS/);
  await seeId('disclaimer');
  await back();
  await back();
  await press(/Decode text/);
  await fillIn({ 'METAR, TAF, NOTAM or TFR': 'KDEN 121653Z 18010KT 4SM BKN008 10/08 A3001' });
  await see('Stale');
  await see('Broken clouds at 800 ft');
  await back();
  await press('Endorsements');
  await fillIn({ Scenario: 'student first solo cross-country' });
  await press('Find endorsements');
  await seeId('stage-XC');
  await press('Library', 'radio');
  await press(/Tailwheel airplane/);
  await press('Close');
  await back();
  for (const name of [/Subscription/, 'Disclaimer and credits']) {
    await press(name);
    await back();
  }
  await press('Privacy policy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^http.+\d\/privacy$/));
});

test('offline, Brief keeps its data under a banner', async () => {
  await openTab('Brief');
  act(() => NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false }));
  await seeId('warning-offline');
  await seeId('raw-metar');
});

test('no screen was left out', () => {
  const { routeNames } = navigationRef.getRootState().routes[0].state;
  expect(routeNames.filter((name) => !visited.has(name))).toEqual([]);
});

afterAll(async () => {
  if (process.env.SAVE_SAMPLE)
    writeFileSync(process.env.SAVE_SAMPLE, JSON.stringify(await everythingStored()));
});
