import { locationOutline } from 'ionicons/icons';
import { useState } from 'react';

import { formatRowList } from '../../utils/importErrors';
import Button from '../common/Button';
import StopDialog from '../stops/StopDialog';
import PreviewTable from './PreviewTable';

const COLUMNS = [
  { title: 'Stop' },
  { title: 'Used in' },
  { title: 'Action', className: 'w-52', isTitleHidden: true },
];

export default function UnknownStopList({ stops }) {
  const [locatedName, setLocatedName] = useState(null);

  function renderRow({ name, rows }) {
    return (
      <tr key={name}>
        <td className="font-medium">{name}</td>
        <td className="text-textSecondary">{formatRowList(rows)}</td>
        <td className="text-right">
          <Button size="small" icon={locationOutline} onClick={() => setLocatedName(name)}>
            Locate and save
          </Button>
        </td>
      </tr>
    );
  }

  return (
    <>
      <PreviewTable title="Unknown stops" columns={COLUMNS} items={stops} renderRow={renderRow} />
      {locatedName && <StopDialog unknownName={locatedName} onClose={() => setLocatedName(null)} />}
    </>
  );
}
