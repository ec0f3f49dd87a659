import { useMutation, useQuery } from '@tanstack/react-query';

import { importTrips } from '../services/tripApi';

async function previewImport(content) {
  try {
    return { ...(await importTrips(content, { dryRun: true })), errors: [] };
  } catch (error) {
    if (error.code !== 'invalid_import') throw error;
    return { trips: [], duplicates: [], errors: error.rows };
  }
}

/** A dry run of `upload`. It runs again after any mutation, such as saving an unknown stop. */
export function useImportPreview(upload) {
  return useQuery({
    queryKey: ['importPreview', upload.id],
    queryFn: () => previewImport(upload.content),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportTrips() {
  return useMutation({ mutationFn: (upload) => importTrips(upload.content, { dryRun: false }) });
}
