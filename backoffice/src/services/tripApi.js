/**
 * @import { AssignRequest, AuditLog, DispatchTrip, DispatchTripPage, ImportResult,
 *   TripCreateRequest, TripPatch, TripPath } from '../../../src/services/apiTypes'
 */
import { apiClient } from './apiClient';

const CSV_TIMEOUT_MS = 120_000;

const getTripUrl = (id) => `/trips/${encodeURIComponent(id)}`;

/** @returns {Promise<DispatchTripPage>} */
export const listTrips = (params, signal) => apiClient.get('/trips', { params, signal });

/** @returns {Promise<DispatchTrip>} */
export const getTrip = (id) => apiClient.get(getTripUrl(id));

/** @returns {Promise<TripPath>} */
export const getTripPath = (id, driverId) =>
  apiClient.get(`${getTripUrl(id)}/path`, { params: { driverId } });

/** @returns {Promise<AuditLog>} */
export const getAuditLog = (id) => apiClient.get(`${getTripUrl(id)}/audit-log`);

/** @param {TripCreateRequest} request */
export const createTrip = (request) => apiClient.post('/trips', request);

/** @param {TripPatch & { id: string }} request */
export const updateTrip = ({ id, ...patch }) => apiClient.patch(getTripUrl(id), patch);

/** @param {AssignRequest & { id: string }} request */
export const assignTrip = ({ id, ...body }) => apiClient.post(`${getTripUrl(id)}/assign`, body);

export const cancelTrip = ({ id, reason }) =>
  apiClient.post(`${getTripUrl(id)}/cancel`, { reason });

export const completeTrip = ({ id, completedAt }) =>
  apiClient.post(`${getTripUrl(id)}/complete`, { completedAt });

/**
 * @param {ArrayBuffer} content The file's bytes, which the server decodes.
 * @returns {Promise<ImportResult>}
 */
export const importTrips = (content, { dryRun }) =>
  apiClient.post('/trips/import', content, {
    params: { dryRun },
    headers: { 'Content-Type': 'text/csv' },
    timeout: CSV_TIMEOUT_MS,
  });

/** @returns {Promise<Blob>} */
export const exportTrips = (params) =>
  apiClient.get('/trips/export', { params, responseType: 'blob', timeout: CSV_TIMEOUT_MS });
