import { useMutation, useQuery } from '@tanstack/react-query';

import { createStop, deleteStop, listStops, replaceStop } from '../services/stopApi';
import { getEditedFields } from '../utils/editedFields';

/**
 * Creates a stop from `fields`, or edits `baseStop`. The API replaces a whole stop, so the edited
 * fields are applied to its latest version, which keeps another dispatcher's edit of the rest.
 */
async function saveStopChanges({ baseStop, fields }) {
  if (!baseStop) return createStop(fields);
  const { stops } = await listStops();
  const latestStop = stops.find(({ id }) => id === baseStop.id) ?? baseStop;
  return replaceStop({ ...latestStop, ...getEditedFields(baseStop, fields) });
}

export function useSavedStops() {
  return useQuery({ queryKey: ['stops'], queryFn: listStops, select: ({ stops }) => stops });
}

export function useSaveStop() {
  return useMutation({ mutationFn: saveStopChanges });
}

export function useDeleteStop() {
  return useMutation({ mutationFn: deleteStop });
}
