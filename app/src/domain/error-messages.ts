import type { EcpError } from './ecp-client';
import type { PaymentError } from './entitlement';
import type { IpAddressError } from './ip-address';
import { MAX_PLAYER_NAME_LENGTH, type PlayerNameError } from './player-name';
import type { PurchaseCodeError } from './purchase-code';
import type { MailError } from './services';
import { MAX_TEXT_LENGTH, type TypedTextError } from './typed-text';

export type AppError =
  | EcpError
  | PaymentError
  | IpAddressError
  | PlayerNameError
  | PurchaseCodeError
  | TypedTextError
  | MailError
  | { kind: 'still-restricted' }
  | { kind: 'no-wifi' }
  | { kind: 'no-player-at-address'; ip: string }
  | { kind: 'not-a-player'; ip: string }
  | { kind: 'wake-failed' }
  | { kind: 'write-failed' }
  | { kind: 'browser-failed' };

export const CONTROL_REFUSED_MESSAGE =
  "Enable control by mobile apps in the player's network settings";

/** Returns what the user reads about `error`. */
export function getErrorMessage(error: AppError): string {
  switch (error.kind) {
    case 'unreachable':
    case 'unexpected-status':
    case 'invalid-response':
      return 'Player not responding';
    case 'refused':
      return CONTROL_REFUSED_MESSAGE;
    case 'still-restricted':
      return "Network access isn't set to Enabled yet";
    case 'channel-not-installed':
      return 'That channel is no longer installed';
    case 'no-wifi':
      return 'Connect to Wi-Fi to control your player';
    case 'no-player-at-address':
      return `Nothing answered at ${error.ip}. Check the address and that the player is on`;
    case 'not-a-player':
      return `The device at ${error.ip} isn't a Roku player`;
    case 'wake-failed':
      return "Couldn't wake the TV. Turn on Fast TV Start in its power settings";
    case 'invalid-ip':
      return 'Enter four numbers from 0 to 255, like 192.168.1.42';
    case 'empty-name':
      return 'Enter a name';
    case 'name-too-long':
      return `Use ${MAX_PLAYER_NAME_LENGTH} characters or fewer`;
    case 'text-too-long':
      return `Text is limited to ${MAX_TEXT_LENGTH} characters`;
    case 'unsupported-characters':
      return "Skipped characters that can't be sent";
    case 'invalid-purchase-code':
      return 'Enter the 16 letters and numbers of your code';
    case 'server-unavailable':
      return "Couldn't reach the store. Check your connection and try again";
    case 'request-rejected':
      return error.reason;
    case 'browser-failed':
      return "Couldn't open checkout. Check that a browser is installed";
    case 'no-mail-app':
      return 'No mail app is set up on this phone';
    case 'write-failed':
      return "Couldn't save. Check that your phone has free space";
  }
}
