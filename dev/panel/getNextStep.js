import testLogins from '../testLogins.json';

const STEP_BY_SESSION_STATUS = {
  loading: 'The app is starting.',
  signedOut: `Sign in as ${testLogins.driver.phone}, with the code under Text messages. Any other number registers a new driver.`,
  registering: 'Fill in the registration form.',
  pinSetup: 'Choose any 4-digit PIN, and repeat it.',
  locked: 'Enter the PIN that you chose.',
};

/** Returns the instruction that moves a newcomer towards a completed trip. */
export function getNextStep({ session, currentTrip, driveStatus }) {
  if (session.status !== 'unlocked') return STEP_BY_SESSION_STATUS[session.status];
  if (session.driver.status === 'pending') return 'Press “Approve driver” below.';
  if (!currentTrip) return 'Assign a trip below. The short one takes under a minute to drive.';
  if (currentTrip.status === 'assigned') return 'Open the trip in the app, and tap Accept.';
  if (currentTrip.status === 'accepted') return 'Open the trip in the app, and tap Start trip.';
  if (driveStatus === 'parked') return 'Press “Drive the route” below.';
  if (driveStatus === 'driving') return 'Watch the map, or switch off the network while driving.';
  return 'You have arrived. Tap Complete trip in the app.';
}
