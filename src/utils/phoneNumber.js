import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of an international number as people type it, or null for other `text`. */
export function parsePhoneNumber(text) {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^[^\d+]*00/, '+'));
  // The server decides validity, because its numbering data is newer than an installed app's.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 `phone`, as in "+1 415 555 0142". */
export function formatPhoneNumber(phone) {
  return formatIncompletePhoneNumber(phone);
}

/** Groups digits only while they are appended, because reformatting an edit moves the cursor. */
export function formatPhoneInput(text, previousText) {
  const isAppended = text.startsWith(previousText);
  return isAppended && /^\+[\d ]*$/.test(text) ? formatIncompletePhoneNumber(text) : text;
}
