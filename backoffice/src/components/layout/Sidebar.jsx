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

// `countKey` names the field of the attention list that the link's badge shows.
const SECTIONS = [
  {
    to: '/',
    icon: mapOutline,
    label: 'Live board',
    countKey: 'itemCount',
    countLabel: 'need attention',
  },
  { to: '/trips', icon: busOutline, label: 'Trips' },
  {
    to: '/drivers',
    icon: peopleOutline,
    label: 'Drivers',
    countKey: 'pendingDriverCount',
    countLabel: 'awaiting approval',
  },
  { to: '/stops', icon: locationOutline, label: 'Stops' },
  {
    to: '/tickets',
    icon: helpBuoyOutline,
    label: 'Tickets',
    countKey: 'openTicketCount',
    countLabel: 'open',
  },
];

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
        {SECTIONS.map(({ countKey, ...section }) => (
          <SidebarLink key={section.to} count={attention?.[countKey]} {...section} />
        ))}
      </nav>
      <OperatorClock />
      <DispatcherPanel />
    </aside>
  );
}
