import { formatDuration } from '../../../src/utils/formatDuration';
import { describeVehicle, getDriverName, getFirstName } from './driverText';
import { formatAge } from './tripText';

/** Whether the driver has yet to learn that the trip was cancelled or reassigned. */
export const isUndeliveredWithdrawal = (item) => item.kind === 'undelivered' && item.isDismissible;

/** The `{ title, detail }` of an AttentionItem at `now`. */
export function describeAttentionItem(item, timeFormat, now) {
  const { formatShortDateTime } = timeFormat;
  const name = item.driver?.name ? getFirstName(item.driver.name) : getDriverName(item.driver);
  const trip = item.scheduledAt ? `${formatShortDateTime(item.scheduledAt)} trip` : 'Trip';
  const elapsedS = Math.max(0, (now - Date.parse(item.since)) / 1000);
  const reminder =
    item.reminderSentAt && `${name} was sent a text at ${formatShortDateTime(item.reminderSentAt)}`;

  if (isUndeliveredWithdrawal(item)) {
    return {
      title: `${name} may still drive the ${trip}`,
      detail: `It was withdrawn, but the app hasn’t received that. ${reminder ?? ''}`.trim(),
    };
  }

  switch (item.kind) {
    case 'unassigned':
      return { title: `${trip} has no driver`, detail: describePickup(item.scheduledAt, now) };
    case 'undelivered':
      return {
        title: `${trip} not delivered`,
        detail: reminder ?? `${name}’s app hasn’t received the latest change`,
      };
    case 'not_accepted':
      return { title: `${trip} not accepted`, detail: reminder ?? `Waiting for ${name}` };
    case 'late_start':
      return {
        title: `${trip} not started`,
        detail: `${name} is ${formatDuration(elapsedS)} late`,
      };
    case 'no_position':
      return {
        title: `No signal from ${name}`,
        detail: `No position for ${formatDuration(elapsedS)}`,
      };
    case 'long_running':
      return {
        title: `${trip} still running`,
        detail: `${name} started ${formatAge(elapsedS)}`,
      };
    case 'driven_after_removal':
      return {
        title: `${name} drove a withdrawn trip`,
        detail: `The ${trip} had been cancelled or reassigned`,
      };
    case 'driver_suspended':
      return { title: `${name} is suspended`, detail: `The ${trip} is still in progress` };
    case 'driver_pending':
      return { title: `${item.driver.name} registered`, detail: describeVehicle(item.driver) };
    default:
      throw new Error(`Unknown attention kind: ${item.kind}`);
  }
}

function describePickup(scheduledAt, now) {
  const remainingS = (Date.parse(scheduledAt) - now) / 1000;
  return remainingS >= 1
    ? `Pickup in ${formatDuration(remainingS)}`
    : `Pickup was due ${formatAge(-remainingS)}`;
}
