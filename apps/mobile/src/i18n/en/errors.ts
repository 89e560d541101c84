import type { RequestErrorCode } from '../../services/request-error.ts';

export const errors = {
  NETWORK_UNREACHABLE: 'The server cannot be reached. Check your connection.',
  REQUEST_TIMEOUT: 'The server took too long to answer. Try again.',
  UNEXPECTED_RESPONSE: 'This address did not answer like a Nightdome server.',
  UNKNOWN: 'Something went wrong. Try again.',

  VALIDATION_FAILED: 'The server did not accept these values. Check them and try again.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  SIGNATURE_INVALID: 'This link has expired. Refresh the page.',
  NOT_FOUND: 'It may have been deleted, or it is no longer shared.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'The server ran into a problem. Try again.',
  SERVER_BUSY: 'The server is busy. Try again in a moment.',
  STORAGE_FULL: 'The server has run out of storage. Tell the person who runs it.',

  CODE_INVALID: 'That code is not right. Check the email and try again.',
  CODE_EXPIRED: 'That code is no longer valid. Send a new one.',
  MAIL_DELIVERY_FAILED:
    'The server could not send the email. Check the address, or try again later.',

  CAMERA_LIMIT_REACHED: 'This account has as many cameras as the server allows.',
  CAMERA_KIND_UNSUPPORTED: 'This kind of camera cannot do that.',
  NOT_AN_IMAGE:
    'Not an image. Enter the address of the picture itself, not of the page around it. On Allsky it usually ends in /current/tmp/image.jpg, /current/image.jpg or /allsky/image.jpg.',
  IMAGE_CORRUPT: 'The picture is damaged or incomplete. Try again in a moment.',
  IMAGE_TOO_LARGE: 'The picture is larger than 40 MB or 100 megapixels.',
  IMAGE_TIME_INVALID: 'The picture has an impossible time. Check the clock of the camera.',
  ADDRESS_NOT_ALLOWED:
    'This is a home-network address. The server fetches the pictures, not your phone, and it may not reach into private networks. Use a public address, or ask the person who runs the server to allow your network.',
  SOURCE_UNREACHABLE: 'The camera did not answer. Check the address and that it is switched on.',
  SOURCE_NOT_FOUND: 'The camera answered, but has no picture at this address.',
  SOURCE_LOGIN_REQUIRED: 'This address asks for a login. Use one that shows the picture without.',
  CERTIFICATE_UNTRUSTED: 'The security certificate of the camera could not be verified.',

  PAIRING_CODE_INVALID: 'The camera did not accept the pairing code. Check its label.',
  ENROLLMENT_TOKEN_INVALID: 'This pairing has expired. Start again.',
  SETTINGS_VERSION_CONFLICT: 'Settings changed on camera; reload',

  EVENT_HAS_NO_TRACK: 'This event has no measured path across the sky.',
} satisfies Record<RequestErrorCode | 'UNKNOWN', string>;
