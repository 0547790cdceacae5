import type { ComponentType } from 'react';
import type { ProFeature } from '@components/billing/proFeatures';
import { Account } from '@screens/Account';
import { AircraftForm } from '@screens/AircraftForm';
import { AircraftList } from '@screens/AircraftList';
import { AirportDetails } from '@screens/AirportDetails';
import { Brief } from '@screens/Brief';
import { ChecklistForm } from '@screens/ChecklistForm';
import { ChecklistList } from '@screens/ChecklistList';
import { Credits } from '@screens/Credits';
import { DecodeText } from '@screens/DecodeText';
import { Endorsements } from '@screens/Endorsements';
import { Favourites } from '@screens/Favourites';
import { FlightForm } from '@screens/FlightForm';
import { History } from '@screens/History';
import { Kneeboard } from '@screens/Kneeboard';
import { LoadSheet } from '@screens/LoadSheet';
import { Logbook } from '@screens/Logbook';
import { LogbookFiles } from '@screens/LogbookFiles';
import { Minimums } from '@screens/Minimums';
import { More } from '@screens/More';
import { Nearby } from '@screens/Nearby';
import { RouteBrief } from '@screens/RouteBrief';
import { RoutePlanner } from '@screens/RoutePlanner';
import { RunningChecklist } from '@screens/RunningChecklist';
import { SavedBriefing } from '@screens/SavedBriefing';
import { Search } from '@screens/Search';
import { Settings } from '@screens/Settings';
import { Setup } from '@screens/Setup';
import { Subscribe } from '@screens/Subscribe';
import { WhatIf } from '@screens/WhatIf';

/** Each is a function, so that a screen's code loads when it is first opened. */
export const SCREENS: Record<keyof ScreenParams, () => ComponentType> = {
  Account: () => Account,
  AircraftForm: () => AircraftForm,
  AircraftList: () => AircraftList,
  AirportDetails: () => AirportDetails,
  Brief: () => Brief,
  ChecklistForm: () => ChecklistForm,
  ChecklistList: () => ChecklistList,
  Credits: () => Credits,
  DecodeText: () => DecodeText,
  Endorsements: () => Endorsements,
  Favourites: () => Favourites,
  FlightForm: () => FlightForm,
  History: () => History,
  Kneeboard: () => Kneeboard,
  LoadSheet: () => LoadSheet,
  Logbook: () => Logbook,
  LogbookFiles: () => LogbookFiles,
  Minimums: () => Minimums,
  More: () => More,
  Nearby: () => Nearby,
  RouteBrief: () => RouteBrief,
  RoutePlanner: () => RoutePlanner,
  RunningChecklist: () => RunningChecklist,
  SavedBriefing: () => SavedBriefing,
  Search: () => Search,
  Settings: () => Settings,
  Setup: () => Setup,
  Subscribe: () => Subscribe,
  WhatIf: () => WhatIf,
};

/** A form without an id adds a record. */
type FormParams = { id?: string } | undefined;

/** Every screen can be opened inside any tab, so each is reached by its name alone. */
export type ScreenParams = {
  Account: undefined;
  AircraftList: undefined;
  Brief: undefined;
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
