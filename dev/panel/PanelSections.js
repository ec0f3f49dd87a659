import { useStore } from 'zustand';

import DispatchSection from './DispatchSection';
import DriveSection from './DriveSection';
import { getNextStep } from './getNextStep';
import NotificationSection from './NotificationSection';
import PhoneSection from './PhoneSection';
import SmsSection from './SmsSection';
import useRouteDrive from './useRouteDrive';

function findCurrentTrip({ trips }) {
  const findByStatus = (status) => trips.find((trip) => trip.status === status);
  return findByStatus('in_progress') ?? findByStatus('accepted') ?? findByStatus('assigned');
}

export default function PanelSections({ controls, services, onRestart }) {
  const session = useStore(services.session.store);
  const currentTrip = useStore(services.trips.store, findCurrentTrip);
  const activeTrip = currentTrip?.status === 'in_progress' ? currentTrip : null;
  const drive = useRouteDrive(activeTrip, controls);

  return (
    <>
      <section className="panel-next-step" aria-live="polite">
        <h2>Next step</h2>
        <p>{getNextStep({ session, currentTrip, driveStatus: drive.status })}</p>
      </section>
      <div className="panel-columns">
        <SmsSection />
        <NotificationSection controls={controls} />
      </div>
      <DispatchSection driver={session.driver} currentTrip={currentTrip} />
      <DriveSection drive={drive} hasActiveTrip={Boolean(activeTrip)} />
      <PhoneSection controls={controls} onRestart={onRestart} />
    </>
  );
}
