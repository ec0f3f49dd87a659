import { checkmarkDone, mailUnreadOutline } from 'ionicons/icons';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { describeDelivery } from '../../utils/tripText';
import Badge from '../common/Badge';
import DriverIdentity from '../drivers/DriverIdentity';

export default function TripDriverCard({ trip }) {
  const delivery = describeDelivery(trip, useTimeFormat());
  return (
    <section aria-label="Driver" className="card space-y-3 p-5">
      <h2 className="section-label">Driver</h2>
      {trip.driver ? (
        <DriverIdentity driver={trip.driver} />
      ) : (
        <p className="text-textSecondary">Nobody is assigned to this trip.</p>
      )}
      {delivery && (
        <div className="space-y-2 border-t pt-3">
          <Badge
            tone={trip.isDelivered ? 'success' : 'accent'}
            icon={trip.isDelivered ? checkmarkDone : mailUnreadOutline}
            label={delivery}
          />
          <p className="text-caption text-textSecondary">
            {trip.isDelivered
              ? 'The driver’s app has the latest version of this trip.'
              : 'The driver’s app hasn’t received the latest change yet.'}
          </p>
        </div>
      )}
    </section>
  );
}
