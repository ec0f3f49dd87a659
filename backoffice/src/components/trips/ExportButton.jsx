import { downloadOutline } from 'ionicons/icons';

import { useConfig } from '../../context/ConfigContext';
import { useExportTrips } from '../../hooks/useTrips';
import { showErrorToast } from '../../utils/errorMessage';
import { getExportFileName } from '../../utils/tripFilters';
import Button from '../common/Button';

/** Downloads every trip that matches `params`, not only the loaded pages. */
export default function ExportButton({ params: { order, ...params } }) {
  const { timeZone } = useConfig();
  const exportTrips = useExportTrips();

  function handleClick() {
    const fileName = getExportFileName(timeZone, Date.now());
    exportTrips.mutate({ params, fileName }, { onError: showErrorToast });
  }

  return (
    <Button icon={downloadOutline} isBusy={exportTrips.isPending} onClick={handleClick}>
      Export CSV
    </Button>
  );
}
