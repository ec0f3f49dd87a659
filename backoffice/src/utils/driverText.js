import { formatCount } from '../../../src/utils/formatCount';

/** A deleted account has an empty name. */
export const getDriverName = (driver) => driver?.name || 'Deleted driver';

export const getFirstName = (name) => name.split(' ')[0];

export const describeVehicle = ({ plate, seats }) => `${plate} · ${formatCount(seats, 'seat')}`;
