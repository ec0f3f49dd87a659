import { Outlet } from 'react-router';

import Sidebar from './Sidebar';

export default function AppLayout() {
  return (
    <div className="flex h-screen min-h-[600px] min-w-[1000px]">
      <Sidebar />
      <main id="main" tabIndex={-1} className="min-w-0 flex-1 outline-none">
        <Outlet />
      </main>
    </div>
  );
}
