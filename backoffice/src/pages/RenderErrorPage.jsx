import { warningOutline } from 'ionicons/icons';

import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import SplashLayout from '../components/session/SplashLayout';

export default function RenderErrorPage() {
  return (
    <SplashLayout>
      <EmptyState
        icon={warningOutline}
        tone="danger"
        title="This page stopped working"
        message="Saved trips and tracking aren’t affected. Reload to carry on."
        action={
          <Button variant="primary" onClick={() => window.location.reload()}>
            Reload
          </Button>
        }
      />
    </SplashLayout>
  );
}
