import { createApiClient } from './apiClient';
import { createAuthApi } from './authApi';
import { createConfigApi } from './configApi';
import { createDriverApi } from './driverApi';
import { createGeocodeApi } from './geocodeApi';
import { createHistoryApi } from './historyApi';
import { createLocationApi } from './locationApi';
import { createTicketApi } from './ticketApi';
import { createTripApi } from './tripApi';

export function createApi(clientOptions) {
  const sendRequest = createApiClient(clientOptions);
  return {
    auth: createAuthApi(sendRequest),
    config: createConfigApi(sendRequest),
    drivers: createDriverApi(sendRequest),
    geocode: createGeocodeApi(sendRequest),
    history: createHistoryApi(sendRequest),
    locations: createLocationApi(sendRequest),
    tickets: createTicketApi(sendRequest),
    trips: createTripApi(sendRequest),
  };
}
