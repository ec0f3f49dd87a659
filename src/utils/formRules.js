import apiConstraints from '../services/apiConstraints.json';
import { parsePhoneNumber } from './phoneNumber';

const { RegistrationRequest, TicketRequest } = apiConstraints;

export const CODE_LENGTH = 6;
export const PIN_LENGTH = 4;
export const seatLimits = RegistrationRequest.seats;
export const messageLimits = TicketRequest.message;

/** Counts the code points of the trimmed `text`, as the server does. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

function createTextRules({ minLength, maxLength }, tooShortMessage) {
  return {
    validate: {
      minLength: (text) => countCharacters(text) >= minLength || tooShortMessage,
      maxLength: (text) =>
        countCharacters(text) <= maxLength || `Use ${maxLength} characters or fewer.`,
    },
  };
}

function isSeatCount(text) {
  const seatCount = Number(text);
  return (
    /^\d+$/.test(text.trim()) && seatCount >= seatLimits.minimum && seatCount <= seatLimits.maximum
  );
}

export const phoneRules = {
  validate: (text) =>
    parsePhoneNumber(text) !== null ||
    'Enter the full number, starting with + and your country code.',
};

export const registrationRules = {
  name: createTextRules(RegistrationRequest.name, 'Enter your full name.'),
  plate: createTextRules(RegistrationRequest.plate, 'Enter your vehicle’s plate.'),
  seats: {
    validate: (text) =>
      isSeatCount(text) || `Enter a number from ${seatLimits.minimum} to ${seatLimits.maximum}.`,
  },
  termsAccepted: { required: 'Accept the terms to continue.' },
};

export const ticketRules = {
  subject: createTextRules(TicketRequest.subject, 'Enter a subject.'),
  message: createTextRules(messageLimits, `Write at least ${messageLimits.minLength} characters.`),
};

export const codeRules = {
  validate: (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.`,
};
