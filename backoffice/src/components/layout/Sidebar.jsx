import {
  busOutline,
  helpBuoyOutline,
  locationOutline,
  mapOutline,
  peopleOutline,
} from 'ionicons/icons';

import { useAttentionPolling } from '../../hooks/useAttention';
import Brand from './Brand';
import DispatcherPanel from './DispatcherPanel';
import OperatorClock from './OperatorClock';
import SidebarLink from './SidebarLink';

export default function Sidebar() {
  const { data: attention } = useAttentionPolling();
  return (
    <aside className="flex w-48 shrink-0 flex-col border-r bg-surface px-3.5 py-[22px] xl:w-56">
      <a
        href="#main"
        className="fixed -top-20 left-3 z-50 rounded-full bg-accent px-4 py-2.5 font-bold text-onAccent focus:top-5"
      >
        Skip to content
      </a>
      <div className="px-1.5">
        <Brand />
      </div>
      <nav aria-label="Main" className="mt-7 flex flex-1 flex-col gap-1.5">
        <SidebarLink
          to="/"
          icon={mapOutline}
          label="Live board"
          count={attention?.itemCount}
          countLabel="need attention"
        />
        <SidebarLink to="/trips" icon={busOutline} label="Trips" />
        <SidebarLink
          to="/drivers"
          icon={peopleOutline}
          label="Drivers"
          count={attention?.pendingDriverCount}
          countLabel="awaiting approval"
        />
        <SidebarLink to="/stops" icon={locationOutline} label="Stops" />
        <SidebarLink
          to="/tickets"
          icon={helpBuoyOutline}
          label="Tickets"
          count={attention?.openTicketCount}
          countLabel="open"
        />
      </nav>
      <OperatorClock />
      <DispatcherPanel />
    </aside>
  );
}
