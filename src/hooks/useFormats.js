import { useServices } from '../context/ServicesContext';
import { formatDistance } from '../utils/formatDistance';
import { formatClockTime } from '../utils/formatTime';
import useServiceStore from './useServiceStore';

/** Returns formatters bound to the driver's distance unit and the phone's clock setting. */
export default function useFormats() {
  const { device } = useServices();
  const distanceUnit = useServiceStore('settings', (state) => state.distanceUnit);
  return {
    distanceUnit,
    formatDistance: (distanceM) => formatDistance(distanceM, distanceUnit),
    formatTime: (time) => formatClockTime(time, device.locale.uses24HourClock()),
  };
}
