import { AircraftForm } from '@screens/AircraftForm';
import { AircraftList } from '@screens/AircraftList';
import { ChecklistForm } from '@screens/ChecklistForm';
import { ChecklistList } from '@screens/ChecklistList';
import { FlightForm } from '@screens/FlightForm';
import { LoadSheet } from '@screens/LoadSheet';
import { Logbook } from '@screens/Logbook';
import { LogbookFiles } from '@screens/LogbookFiles';
import { RunningChecklist } from '@screens/RunningChecklist';
import { WhatIf } from '@screens/WhatIf';
import type { ScreensOf } from '../routing';

/** A form without an id adds a record. */
type FormParams = { id?: string } | undefined;

export type RecordsParams = {
  AircraftList: undefined;
  AircraftForm: FormParams;
  LoadSheet: { id: string };
  WhatIf: { id: string };
  Logbook: undefined;
  FlightForm: FormParams;
  LogbookFiles: undefined;
  Checklists: undefined;
  Checklist: { id: string };
  ChecklistForm: FormParams;
};

export const recordsScreens: ScreensOf<RecordsParams> = {
  AircraftList: () => AircraftList,
  AircraftForm: () => AircraftForm,
  LoadSheet: () => LoadSheet,
  WhatIf: () => WhatIf,
  Logbook: () => Logbook,
  FlightForm: () => FlightForm,
  LogbookFiles: () => LogbookFiles,
  Checklists: () => ChecklistList,
  Checklist: () => RunningChecklist,
  ChecklistForm: () => ChecklistForm,
};
