import type { ComponentType } from 'react';
import type { ProFeature } from '@components/billing/proFeatures';
import { later } from '@platform/later';
import { Brief } from '@screens/Brief';

export const SCREENS: Record<keyof ScreenParams, ComponentType> = {
  Account: later('Account'),
  AircraftForm: later('AircraftForm'),
  AircraftList: later('AircraftList'),
  AirportDetails: later('AirportDetails'),
  Brief,
  ChecklistForm: later('ChecklistForm'),
  ChecklistList: later('ChecklistList'),
  Credits: later('Credits'),
  DecodeText: later('DecodeText'),
  Endorsements: later('Endorsements'),
  Favourites: later('Favourites'),
  FlightForm: later('FlightForm'),
  History: later('History'),
  Kneeboard: later('Kneeboard'),
  LoadSheet: later('LoadSheet'),
  Logbook: later('Logbook'),
  LogbookFiles: later('LogbookFiles'),
  Minimums: later('Minimums'),
  More: later('More'),
  Nearby: later('Nearby'),
  RouteBrief: later('RouteBrief'),
  RoutePlanner: later('RoutePlanner'),
  RunningChecklist: later('RunningChecklist'),
  SavedBriefing: later('SavedBriefing'),
  Search: later('Search'),
  Settings: later('Settings'),
  Setup: later('Setup'),
  Subscribe: later('Subscribe'),
  WhatIf: later('WhatIf'),
};

/** A form without an id adds a record. */
type FormParams = { id?: string } | undefined;

/** Every screen can be opened inside any tab, so each is reached by its name alone. */
export type ScreenParams = {
  Account: undefined;
  AircraftList: undefined;
  /** A later time to open at. */
  Brief: { airportId: string; at: number; chosenAt: number } | undefined;
  ChecklistList: undefined;
  Credits: undefined;
  DecodeText: undefined;
  Endorsements: undefined;
  Favourites: undefined;
  History: undefined;
  Kneeboard: undefined;
  Logbook: undefined;
  LogbookFiles: undefined;
  More: undefined;
  Nearby: undefined;
  RouteBrief: undefined;
  RoutePlanner: undefined;
  Settings: undefined;
  Setup: undefined;

  AircraftForm: FormParams;
  AirportDetails: { id: string };
  ChecklistForm: FormParams;
  FlightForm: FormParams;
  LoadSheet: { id: string };
  Minimums: { id: string } | undefined;
  RunningChecklist: { id: string };
  SavedBriefing: { id: string };
  /** Choosing a match opens its briefing or, for the directory, its details. */
  Search: { opens: 'briefing' | 'details' };
  /** `feature` is the locked one that the pilot was going to; `codeFirst` follows a code's link. */
  Subscribe: { feature?: ProFeature; codeFirst?: boolean } | undefined;
  WhatIf: { id: string };
};
