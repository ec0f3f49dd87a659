import { useTimeFormat } from '../../context/TimeFormatContext';
import { useAuditLog } from '../../hooks/useTrips';
import { describeAuditEntry } from '../../utils/auditText';
import DataTable from '../common/DataTable';
import QueryBoundary from '../common/QueryBoundary';

const COLUMNS = [
  { title: 'When', className: 'w-28 xl:w-48' },
  { title: 'Activity' },
  { title: 'By', className: 'w-32 xl:w-44' },
];

/** The trip's history, newest first. It can show the path that a former driver drove. */
export default function AuditLog({ trip, shownDriverId, onShowPath }) {
  const timeFormat = useTimeFormat();
  const auditLog = useAuditLog(trip.id);

  function renderEntry(entry) {
    const { title, actor, detail } = describeAuditEntry(entry, timeFormat);
    const { driverId, driverName } = entry.details;
    const hasOwnPath =
      entry.action === 'driven_after_removal' && driverId && driverId !== trip.driverId;
    const isShown = driverId === shownDriverId;
    return (
      <tr key={entry.id}>
        <td className="text-textSecondary">{timeFormat.formatShortDateTime(entry.occurredAt)}</td>
        <td>
          <p>{title}</p>
          <p className="text-caption text-textSecondary">{detail}</p>
          {hasOwnPath && (
            <button
              type="button"
              className="text-link"
              onClick={() => onShowPath(isShown ? null : { id: driverId, name: driverName })}
            >
              {isShown ? 'Hide path' : 'Show path'}
            </button>
          )}
        </td>
        <td className="text-textSecondary">{actor}</td>
      </tr>
    );
  }

  return (
    <div className="card flex min-h-0 flex-[2] flex-col">
      <QueryBoundary query={auditLog} subject="the audit log" isCompact>
        {(entries) => (
          <DataTable label="Audit log" columns={COLUMNS}>
            {entries.toReversed().map(renderEntry)}
          </DataTable>
        )}
      </QueryBoundary>
    </div>
  );
}
