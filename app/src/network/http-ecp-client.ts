import type { AxiosError, AxiosInstance } from 'axios';
import { err } from 'neverthrow';

import {
  type EcpClient,
  type EcpError,
  type EcpResult,
  REQUEST_TIMEOUT_MS,
  type RequestOptions,
} from '../domain/ecp-client';
import { type DeviceInfo, getBaseUrl, type PlayerAddress } from '../domain/player';
import { parseChannels, parseRunningChannelId } from './channel-parser';
import { runWithDeadline } from './deadline';
import { parseDeviceInfo, parseUpnpDescription } from './device-info-parser';
import { sendRequest } from './http-request';

export function createHttpEcpClient(httpClient: AxiosInstance): EcpClient {
  async function sendEcpRequest(
    method: 'GET' | 'POST',
    address: PlayerAddress,
    path: string,
    options?: RequestOptions,
  ): Promise<EcpResult<string>> {
    const config = { method, url: getBaseUrl(address) + path, responseType: 'text' } as const;
    const result = await sendRequest<string>(httpClient, config, options);
    return result.mapErr(toEcpError);
  }

  async function sendCommand(
    address: PlayerAddress,
    path: string,
    options?: RequestOptions,
  ): Promise<EcpResult> {
    const result = await sendEcpRequest('POST', address, path, options);
    return result.map(() => undefined);
  }

  async function identifyPlayer(
    address: PlayerAddress,
    options: RequestOptions,
  ): Promise<EcpResult<DeviceInfo>> {
    const result = await sendEcpRequest('GET', address, '/query/device-info', options);
    if (result.isOk()) return parseDeviceInfo(result.value);
    if (result.error.kind !== 'refused') return err(result.error);

    const description = await sendEcpRequest('GET', address, '/', options);
    return description.isOk() ? parseUpnpDescription(description.value) : err(result.error);
  }

  return {
    sendKeypress: (address, key, options) => sendCommand(address, `/keypress/${key}`, options),

    sendCharacter: (address, character) =>
      sendCommand(address, `/keypress/Lit_${encodeCharacter(character)}`),

    async launchChannel(address, channelId) {
      const result = await sendCommand(address, `/launch/${encodeURIComponent(channelId)}`);
      return result.mapErr(toLaunchError);
    },

    // One deadline covers both requests, so that a subnet scan keeps its schedule.
    getDeviceInfo: (address, { timeoutMs = REQUEST_TIMEOUT_MS, signal } = {}) =>
      runWithDeadline(timeoutMs, signal, (deadlineSignal) =>
        identifyPlayer(address, { timeoutMs, signal: deadlineSignal }),
      ),

    async getChannels(address) {
      const result = await sendEcpRequest('GET', address, '/query/apps');
      return result.andThen(parseChannels);
    },

    async getRunningChannelId(address) {
      const result = await sendEcpRequest('GET', address, '/query/active-app');
      return result.andThen(parseRunningChannelId);
    },
  };
}

function toEcpError({ response }: AxiosError): EcpError {
  // A failure with a 2xx status is a connection that closed before the end of the body.
  if (!response || response.status < 300) return { kind: 'unreachable' };
  const httpStatus = response.status;
  if (httpStatus === 401 || httpStatus === 403) return { kind: 'refused', httpStatus };
  return { kind: 'unexpected-status', httpStatus };
}

function toLaunchError(error: EcpError): EcpError {
  const isNotFound = error.kind === 'unexpected-status' && error.httpStatus === 404;
  return isNotFound ? { kind: 'channel-not-installed', httpStatus: error.httpStatus } : error;
}

/** Also encodes the punctuation that `encodeURIComponent` keeps and that has a meaning in a URL. */
function encodeCharacter(character: string): string {
  return encodeURIComponent(character).replace(
    /[.!'()*]/,
    (match) => `%${match.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
