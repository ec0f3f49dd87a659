export const sampleStops = {
  hotel: { label: 'Harbour View Hotel', address: '18 Quay Street', lat: 37.78, lng: -122.41 },
  station: { label: 'Central Station', address: '1 Station Square', lat: 37.783, lng: -122.408 },
  campus: { label: 'Northgate Campus', address: '200 Innovation Way', lat: 37.794, lng: -122.417 },
  airport: {
    label: 'Airport Terminal 2',
    address: 'Departures, door 4',
    lat: 37.805,
    lng: -122.385,
  },
};

export const sampleTrips = {
  short: { pickup: sampleStops.hotel, dropoff: sampleStops.station, passengerCount: 4 },
  medium: { pickup: sampleStops.station, dropoff: sampleStops.campus, passengerCount: 11 },
  long: {
    pickup: sampleStops.hotel,
    dropoff: sampleStops.airport,
    passengerCount: 6,
    notes: 'Flight crew, 8 bags. Meet at the side entrance.',
  },
};
