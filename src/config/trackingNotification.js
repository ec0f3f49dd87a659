export const TRACKING_NOTIFICATION = {
  title: 'Trip in progress',
  body: 'Amberline is sharing your location with dispatch.',
};
