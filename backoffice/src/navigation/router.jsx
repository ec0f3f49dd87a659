import { createBrowserRouter } from 'react-router';

import SessionGate from '../components/session/SessionGate';
import DriversPage from '../pages/DriversPage';
import EditTripPage from '../pages/EditTripPage';
import ImportPage from '../pages/ImportPage';
import LiveBoardPage from '../pages/LiveBoardPage';
import NewTripPage from '../pages/NewTripPage';
import NotFoundPage from '../pages/NotFoundPage';
import RenderErrorPage from '../pages/RenderErrorPage';
import StopsPage from '../pages/StopsPage';
import TicketsPage from '../pages/TicketsPage';
import TripDetailPage from '../pages/TripDetailPage';
import TripsPage from '../pages/TripsPage';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: RenderErrorPage,
      children: [
        { index: true, Component: LiveBoardPage },
        { path: 'trips', Component: TripsPage },
        { path: 'trips/new', Component: NewTripPage },
        { path: 'trips/import', Component: ImportPage },
        { path: 'trips/:tripId', Component: TripDetailPage },
        { path: 'trips/:tripId/edit', Component: EditTripPage },
        { path: 'trips/:tripId/duplicate', Component: NewTripPage },
        { path: 'drivers', Component: DriversPage },
        { path: 'stops', Component: StopsPage },
        { path: 'tickets', Component: TicketsPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
