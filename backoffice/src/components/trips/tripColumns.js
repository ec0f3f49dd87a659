/** The columns that every table of trips starts with. */
export const TRIP_COLUMNS = [
  { title: 'Pickup', className: 'w-[108px] xl:w-32' },
  { title: 'Route' },
  { title: 'Passengers', shortTitle: 'Pax', className: 'w-12 xl:w-32' },
  { title: 'Driver', className: 'w-36 xl:w-56' },
  { title: 'Status', className: 'w-32 xl:w-36' },
];
