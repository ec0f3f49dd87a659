import { alertCircleOutline } from 'ionicons/icons';

import Banner from '../components/common/Banner';
import ColumnGuide from '../components/import/ColumnGuide';
import FileDropZone from '../components/import/FileDropZone';
import FilePicker from '../components/import/FilePicker';
import ImportPreview from '../components/import/ImportPreview';
import Page from '../components/layout/Page';
import { useCsvUpload } from '../hooks/useCsvUpload';

export default function ImportPage() {
  const { upload, errorMessage, readFile } = useCsvUpload();

  return (
    <Page
      title="Import trips"
      backTo="/trips"
      actions={upload && <FilePicker onPick={readFile}>Choose another file</FilePicker>}
    >
      {errorMessage && (
        <Banner role="alert" tone="danger" icon={alertCircleOutline} title={errorMessage} />
      )}
      {upload ? (
        <ImportPreview key={upload.id} upload={upload} />
      ) : (
        <div className="flex min-h-0 flex-1 gap-4">
          <FileDropZone onPick={readFile} />
          <ColumnGuide />
        </div>
      )}
    </Page>
  );
}
