import { EditSpaceScreen } from '../../screens/spaces/EditSpaceScreen';
import { HostScreen } from '../../screens/spaces/HostScreen';
import { ReportProblemScreen } from '../../screens/spaces/ReportProblemScreen';
import { SpaceBookingsScreen } from '../../screens/spaces/SpaceBookingsScreen';

export default [
  { name: 'Host', component: HostScreen, path: 'host', tab: true },
  { name: 'EditSpace', component: EditSpaceScreen, path: 'edit-space' },
  { name: 'SpaceBookings', component: SpaceBookingsScreen, path: 'spaces/:spaceId/bookings' },
  { name: 'ReportProblem', component: ReportProblemScreen, path: 'report/:sessionId' },
];
