import { differenceInMinutes } from 'date-fns';

import { TRIP_FIELD_LABELS } from './tripText';

const ANONYMOUS_ACTORS = {
  system: 'Amberline',
  driver: 'Deleted driver',
  dispatcher: 'Dispatcher',
};

function getTitle({ action, details }) {
  const driverName = details.driverName || 'a deleted driver';
  const titles = {
    created: 'Created',
    imported: 'Imported from CSV',
    edited: 'Edited',
    assigned: `Assigned to ${driverName}`,
    unassigned: `Taken from ${driverName}`,
    accepted: 'Accepted',
    started: 'Started',
    completed: 'Completed',
    cancelled: 'Cancelled',
    completion_reported: 'Driver reported completion',
    driven_after_removal: 'Driven after it was withdrawn',
    reminder_sent: `SMS sent to ${driverName}`,
  };
  return titles[action];
}

/** The `{ title, actor, detail }` of an AuditEntry. */
export function describeAuditEntry(entry, timeFormat) {
  const { changedFields, reason, reportedAt } = entry.details;
  const isReportedLate = reportedAt && differenceInMinutes(entry.occurredAt, reportedAt) !== 0;
  const details = [
    changedFields?.map((field) => TRIP_FIELD_LABELS[field] ?? field).join(', '),
    reason,
    isReportedLate && `Happened at ${timeFormat.formatShortDateTime(reportedAt)}`,
  ];
  return {
    title: getTitle(entry),
    actor: entry.actorName || ANONYMOUS_ACTORS[entry.actorType],
    detail: details.filter(Boolean).join(' · '),
  };
}
