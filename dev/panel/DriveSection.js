import { DRIVING_SPEED_MPS } from '../simulation/routeFixes';

const SPEED_KMH = Math.round(DRIVING_SPEED_MPS * 3.6);
const STATUS_TEXT = { parked: 'Parked', driving: `${SPEED_KMH} km/h`, arrived: 'Arrived' };

export default function DriveSection({ drive, hasActiveTrip }) {
  const isDriving = drive.status === 'driving';
  return (
    <section>
      <h2>Vehicle</h2>
      <div className="panel-row">
        <button
          disabled={!hasActiveTrip || drive.status === 'arrived'}
          onClick={() => drive.setMoving(!isDriving)}
        >
          {isDriving ? 'Park' : 'Drive the route'}
        </button>
        <progress aria-label="Route driven" value={drive.progress} />
        <span>{hasActiveTrip ? STATUS_TEXT[drive.status] : 'Start a trip first'}</span>
      </div>
    </section>
  );
}
