import { alertCircleOutline, checkmarkCircleOutline, copyOutline } from 'ionicons/icons';
import { toast } from 'react-hot-toast/headless';
import { useNavigate } from 'react-router';

import { formatCount } from '../../../../src/utils/formatCount';
import { useImportPreview, useImportTrips } from '../../hooks/useTripImport';
import { getUnknownStops } from '../../utils/importErrors';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import QueryBoundary from '../common/QueryBoundary';
import ImportedTripTable from './ImportedTripTable';
import RowErrorTable from './RowErrorTable';
import UnknownStopList from './UnknownStopList';

function getSummary({ trips, duplicates, errors }, fileName) {
  if (errors.length > 0) {
    return {
      tone: 'danger',
      icon: alertCircleOutline,
      title: `${fileName} has ${formatCount(errors.length, 'problem')}`,
      children: 'Nothing is imported until every row is right.',
    };
  }
  if (trips.length === 0) {
    return {
      tone: 'info',
      icon: copyOutline,
      title: `${fileName} has no new trips`,
      children: 'Every row already exists as a trip.',
    };
  }
  const skippedRows = formatCount(duplicates.length, 'row already exists', 'rows already exist');
  return {
    tone: 'success',
    icon: checkmarkCircleOutline,
    title: `${fileName} is ready`,
    children:
      duplicates.length > 0
        ? `${skippedRows} and will be skipped.`
        : 'Check the trips, then import them.',
  };
}

export default function ImportPreview({ upload }) {
  const navigate = useNavigate();
  const preview = useImportPreview(upload);
  const importTrips = useImportTrips();

  function handleImport() {
    importTrips.mutate(upload, {
      onSuccess: ({ trips }) => {
        toast.success(`${formatCount(trips.length, 'trip')} imported`);
        navigate('/trips', { replace: true });
      },
    });
  }

  function renderResult(result) {
    const { trips, duplicates, errors } = result;
    const unknownStops = getUnknownStops(errors);
    const otherErrors = errors.filter(({ code }) => code !== 'unknown_stop');

    const importButton = trips.length > 0 && (
      <Button
        variant="primary"
        isBusy={importTrips.isPending || preview.isFetching}
        onClick={handleImport}
      >
        Import {formatCount(trips.length, 'trip')}
      </Button>
    );
    return (
      <>
        <Banner role="status" trailing={importButton} {...getSummary(result, upload.name)} />
        <ErrorBanner error={importTrips.error ?? preview.error} />
        {unknownStops.length > 0 && <UnknownStopList stops={unknownStops} />}
        {otherErrors.length > 0 && (
          <RowErrorTable title="Correct in the file" errors={otherErrors} />
        )}
        {trips.length > 0 && <ImportedTripTable trips={trips} />}
        {duplicates.length > 0 && <RowErrorTable title="Skipped rows" errors={duplicates} />}
      </>
    );
  }

  return (
    <QueryBoundary query={preview} subject="the preview">
      {renderResult}
    </QueryBoundary>
  );
}
