import {
  alarmOutline,
  banOutline,
  cloudOfflineOutline,
  helpCircleOutline,
  hourglassOutline,
  mailUnreadOutline,
  personAddOutline,
  warningOutline,
} from 'ionicons/icons';
import { memo } from 'react';
import { Link } from 'react-router';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { useDismissAttentionItem } from '../../hooks/useAttention';
import { describeAttentionItem, isUndeliveredWithdrawal } from '../../utils/attentionText';
import { showErrorToast } from '../../utils/errorMessage';
import Banner from '../common/Banner';
import BannerAction from '../common/BannerAction';

const KINDS = {
  unassigned: { tone: 'accent', icon: helpCircleOutline, action: 'assign' },
  undelivered: { tone: 'accent', icon: mailUnreadOutline, action: 'assign' },
  not_accepted: { tone: 'accent', icon: alarmOutline, action: 'assign' },
  late_start: { tone: 'danger', icon: alarmOutline, action: 'assign' },
  no_position: { tone: 'danger', icon: cloudOfflineOutline, action: 'select' },
  long_running: { tone: 'accent', icon: hourglassOutline, action: 'open' },
  driven_after_removal: { tone: 'danger', icon: warningOutline, action: 'open' },
  driver_suspended: { tone: 'danger', icon: banOutline, action: 'open' },
  driver_pending: { tone: 'info', icon: personAddOutline, action: 'review' },
};

function AttentionCard({ item, now, onSelect, onAssign }) {
  const { title, detail } = describeAttentionItem(item, useTimeFormat(), now);
  const dismiss = useDismissAttentionItem();
  const { tone, icon } = KINDS[item.kind];
  const action = isUndeliveredWithdrawal(item) ? 'open' : KINDS[item.kind].action;
  const { tripId, driver } = item;

  const actionProps = {
    assign: { children: driver ? 'Reassign' : 'Assign', onClick: () => onAssign(tripId) },
    select: { children: 'Show on map', onClick: () => onSelect(tripId) },
    open: { children: 'Open trip', as: Link, to: `/trips/${tripId}` },
    review: { children: 'Review', as: Link, to: '/drivers' },
  };

  const actions = (
    <>
      <BannerAction {...actionProps[action]} />
      {tripId && driver?.phone && (
        <BannerAction as="a" href={`tel:${driver.phone}`} title={driver.phone}>
          Call
        </BannerAction>
      )}
      {item.isDismissible && (
        <span className="text-textSecondary">
          <BannerAction onClick={() => dismiss.mutate(item.id, { onError: showErrorToast })}>
            Dismiss
          </BannerAction>
        </span>
      )}
    </>
  );

  return (
    <Banner tone={tone} icon={icon} title={title} actions={actions}>
      {detail}
    </Banner>
  );
}

export default memo(AttentionCard);
