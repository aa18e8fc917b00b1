import { CaptureScreen } from "../screens/capture/CaptureScreen.js";
import { HistoryScreen } from "../screens/history/HistoryScreen.js";
import { HomeScreen } from "../screens/home/HomeScreen.js";
import { InspectionDetailScreen } from "../screens/inspectionDetail/InspectionDetailScreen.js";
import { InspectionFormScreen } from "../screens/inspectionForm/InspectionFormScreen.js";
import { LiveMeasureScreen } from "../screens/liveMeasure/LiveMeasureScreen.js";
import { ManualEntryScreen } from "../screens/manualEntry/ManualEntryScreen.js";
import { MeasurementDetailScreen } from "../screens/measurementDetail/MeasurementDetailScreen.js";
import { ReviewScreen } from "../screens/review/ReviewScreen.js";
import { TimeZoneScreen } from "../screens/settings/TimeZoneScreen.js";
import { SyncQueueScreen } from "../screens/syncQueue/SyncQueueScreen.js";
import { MemberScreen } from "../screens/team/MemberScreen.js";
import { TeamScreen } from "../screens/team/TeamScreen.js";

/** The routes inside a workspace, by name. The first one opens when a workspace is selected. */
export const WORKSPACE_SCREENS = {
  Home: HomeScreen,
  History: HistoryScreen,
  SyncQueue: SyncQueueScreen,
  Capture: CaptureScreen,
  LiveMeasure: LiveMeasureScreen,
  ManualEntry: ManualEntryScreen,
  Review: ReviewScreen,
  MeasurementDetail: MeasurementDetailScreen,

  Team: TeamScreen,
  Member: MemberScreen,
  TimeZone: TimeZoneScreen,
  InspectionForm: InspectionFormScreen,
  InspectionDetail: InspectionDetailScreen,
};
