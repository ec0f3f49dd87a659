import { banOutline, busOutline, createOutline, hourglassOutline } from 'ionicons/icons';
import { memo } from 'react';
import { toast } from 'react-hot-toast/headless';
import { Link } from 'react-router';

import { formatCount } from '../../../../src/utils/formatCount';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { useUpdateDriver } from '../../hooks/useDrivers';
import { showErrorToast } from '../../utils/errorMessage';
import Badge from '../common/Badge';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import PhoneLink from '../common/PhoneLink';
import DriverAvatar from './DriverAvatar';

const STATUS_BADGES = {
  pending: { label: 'Pending', tone: 'info', icon: hourglassOutline },
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger', icon: banOutline },
};

function DriverRow({ driver, onEdit, onSuspend }) {
  const { formatDate } = useTimeFormat();
  const updateDriver = useUpdateDriver();
  const { id, name, status } = driver;
  const isPending = status === 'pending';

  function activateDriver() {
    updateDriver
      .mutateAsync({ id, status: 'active' })
      .then(() => toast.success(`${name} can now be given trips`), showErrorToast);
  }

  return (
    <tr>
      <td>
        <div className="flex items-center gap-3 py-1.5">
          <DriverAvatar name={name} className="size-9 max-xl:hidden" />
          <div className="min-w-0">
            <p className="text-body font-medium">{name}</p>
            <p className="text-caption text-textSecondary">Joined {formatDate(driver.createdAt)}</p>
          </div>
        </div>
      </td>
      <td>
        <PhoneLink phone={driver.phone} />
      </td>
      <td>
        <p>{driver.plate}</p>
        <p className="text-caption text-textSecondary">{formatCount(driver.seats, 'seat')}</p>
      </td>
      <td>
        <Badge {...STATUS_BADGES[status]} />
      </td>
      <td>
        <div className="flex items-center justify-end gap-1">
          {status !== 'active' && (
            <Button
              size="small"
              variant={isPending ? 'primary' : 'secondary'}
              className="mr-1"
              isBusy={updateDriver.isPending}
              onClick={activateDriver}
            >
              {isPending ? 'Approve' : 'Reactivate'}
            </Button>
          )}
          {status !== 'suspended' && (
            <IconButton
              icon={banOutline}
              label={`${isPending ? 'Decline' : 'Suspend'} ${name}`}
              onClick={() => onSuspend(driver)}
            />
          )}
          {!isPending && (
            <IconButton
              as={Link}
              to={`/trips?driverId=${id}&period=all`}
              icon={busOutline}
              label={`Trips of ${name}`}
            />
          )}
          <IconButton icon={createOutline} label={`Edit ${name}`} onClick={() => onEdit(driver)} />
        </div>
      </td>
    </tr>
  );
}

export default memo(DriverRow);
