import { useMutation } from '@tanstack/react-query';

import { sampleTrips } from '../simulation/sampleTrips';
import { approveDriver, assignTrip, cancelTrip } from './panelApi';

export default function DispatchSection({ driver, currentTrip }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: (sendRequest) => sendRequest() });

  return (
    <section>
      <h2>Dispatch</h2>
      <div className="panel-row">
        {driver?.status === 'pending' && (
          <button disabled={isPending} onClick={() => mutate(() => approveDriver(driver.id))}>
            Approve driver
          </button>
        )}
        {Object.entries(sampleTrips).map(([name, sampleTrip]) => (
          <button
            key={name}
            disabled={isPending || driver?.status !== 'active'}
            onClick={() => mutate(() => assignTrip(sampleTrip, driver.id))}
          >
            Assign {name} trip
          </button>
        ))}
        <button
          disabled={isPending || !currentTrip}
          onClick={() => mutate(() => cancelTrip(currentTrip.id))}
        >
          Cancel trip
        </button>
      </div>
      {error && <p role="alert">{error.response?.data.error?.message ?? error.message}</p>}
    </section>
  );
}
