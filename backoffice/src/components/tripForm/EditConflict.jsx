import { gitCompareOutline } from 'ionicons/icons';

import { getStopName } from '../../../../src/utils/tripSelectors';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { TRIP_FIELD_LABELS } from '../../utils/tripText';
import Banner from '../common/Banner';
import Button from '../common/Button';

/** `theirChanges` and `ownChanges` are the API fields that each dispatcher changed. */
export default function EditConflict({ theirChanges, ownChanges, onUseTheirs, onKeepOwn }) {
  const { formatDateTime } = useTimeFormat();
  const formatters = { scheduledAt: formatDateTime, pickup: getStopName, dropoff: getStopName };
  const formatValue = (name, value) => formatters[name]?.(value) ?? (value || '(empty)');

  return (
    <>
      <Banner
        role="alert"
        tone="accent"
        icon={gitCompareOutline}
        title="Someone else edited this trip"
      >
        <p>Your changes aren’t saved yet.</p>
        <dl className="mt-2 space-y-2 text-[14px]">
          {Object.entries(theirChanges).map(([name, value]) => (
            <div key={name}>
              <dt className="font-medium text-text">{TRIP_FIELD_LABELS[name]}</dt>
              <dd>Theirs: {formatValue(name, value)}</dd>
              {name in ownChanges && <dd>Yours: {formatValue(name, ownChanges[name])}</dd>}
            </div>
          ))}
        </dl>
      </Banner>
      <div className="grid grid-cols-2 gap-2.5">
        <Button onClick={onUseTheirs}>Use their version</Button>
        <Button variant="primary" onClick={onKeepOwn}>
          Keep my changes
        </Button>
      </div>
    </>
  );
}
