import { describeVehicle, getDriverName } from '../../utils/driverText';
import PhoneLink from '../common/PhoneLink';
import DriverAvatar from './DriverAvatar';

export default function DriverIdentity({ driver }) {
  return (
    <div className="flex items-center gap-3">
      <DriverAvatar name={getDriverName(driver)} />
      <div className="min-w-0">
        <p className="text-emphasis">{getDriverName(driver)}</p>
        {driver.name && (
          <p className="flex flex-wrap items-center gap-x-3 text-[14px] text-textSecondary">
            {describeVehicle(driver)}
            <PhoneLink phone={driver.phone} />
          </p>
        )}
      </div>
    </div>
  );
}
