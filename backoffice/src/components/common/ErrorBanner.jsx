import { alertCircleOutline } from 'ionicons/icons';

import { getErrorMessage } from '../../utils/errorMessage';
import Banner from './Banner';

export default function ErrorBanner({ error }) {
  if (!error) return null;
  return (
    <Banner role="alert" tone="danger" icon={alertCircleOutline} title={getErrorMessage(error)} />
  );
}
