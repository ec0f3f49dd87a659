import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteStop, listStops, saveStop } from '../services/stopApi';

export function useSavedStops() {
  return useQuery({ queryKey: ['stops'], queryFn: listStops, select: ({ stops }) => stops });
}

export function useSaveStop() {
  return useMutation({ mutationFn: saveStop });
}

export function useDeleteStop() {
  return useMutation({ mutationFn: deleteStop });
}
