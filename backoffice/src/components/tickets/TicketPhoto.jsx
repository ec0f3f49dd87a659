import { imageOutline } from 'ionicons/icons';
import { useState } from 'react';

import { getAttachmentUrl } from '../../services/ticketApi';
import Banner from '../common/Banner';
import BannerAction from '../common/BannerAction';

export default function TicketPhoto({ ticketId }) {
  const [hasFailed, setHasFailed] = useState(false);
  const url = getAttachmentUrl(ticketId);

  if (hasFailed) {
    return (
      <Banner
        role="alert"
        tone="danger"
        icon={imageOutline}
        title="Couldn’t load the photo"
        actions={<BannerAction onClick={() => setHasFailed(false)}>Retry</BannerAction>}
      />
    );
  }
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      title="Open at full size"
      className="block w-fit rounded-input"
    >
      <img
        src={url}
        alt="Attached by the driver"
        className="max-h-96 min-h-24 min-w-24 rounded-input border bg-surfaceControl object-contain"
        onError={() => setHasFailed(true)}
      />
    </a>
  );
}
