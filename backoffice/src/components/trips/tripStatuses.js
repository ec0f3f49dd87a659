import { checkmark, checkmarkDone, close, helpCircleOutline, navigate } from 'ionicons/icons';

export const TRIP_STATUSES = {
  unassigned: { label: 'Unassigned', tone: 'neutral', icon: helpCircleOutline },
  assigned: { label: 'Assigned', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success', icon: checkmark },
  in_progress: { label: 'In progress', tone: 'accent', icon: navigate },
  completed: { label: 'Completed', tone: 'success', icon: checkmarkDone },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: close },
};
