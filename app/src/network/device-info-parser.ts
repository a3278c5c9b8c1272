import { err, ok } from 'neverthrow';

import { truncateCodePoints } from '../domain/code-points';
import type { EcpResult } from '../domain/ecp-client';
import type { ControlMode, DeviceInfo, FormFactor } from '../domain/player';
import { MAX_PLAYER_NAME_LENGTH } from '../domain/player-name';
import { getChildren, getChildText, parseXmlDocument, type XmlElement } from './xml-document';

const FALLBACK_MODEL_NAME = 'Roku';
const ROKU_DEVICE_TYPE_PREFIX = 'urn:roku-com:device:';
const MAC_ADDRESS_PATTERN = /^[\da-f]{2}(:[\da-f]{2}){5}$/;

/** Parses the body of `GET /query/device-info`. Only the serial is required. */
export function parseDeviceInfo(xml: string): EcpResult<DeviceInfo> {
  const rootResult = parseXmlDocument(xml, 'device-info');
  if (rootResult.isErr()) return err(rootResult.error);
  const device = rootResult.value;
  const getField = (name: string): string => getChildText(device, name);

  const serial = getField('serial-number');
  if (serial === '') return err({ kind: 'invalid-response' });

  const modelName =
    getField('friendly-model-name') || getField('model-name') || FALLBACK_MODEL_NAME;
  const name =
    getField('user-device-name') ||
    getField('friendly-device-name') ||
    getField('default-device-name') ||
    modelName;
  const formFactor = getFormFactor(device, modelName);
  const powerMode = getField('power-mode');

  return ok({
    source: 'device-info',
    serial,
    defaultName: truncateName(name),
    hardware: {
      modelName,
      formFactor,
      macAddress: getMacAddress(device),
      hasVolumeControl: formFactor === 'tv' || getField('supports-audio-volume-control') === 'true',
      hasPowerControl: formFactor === 'tv' || getField('supports-tv-power-control') === 'true',
    },
    // A player that reports no power mode has no standby.
    isPoweredOn: powerMode === 'PowerOn' || powerMode === '',
    controlMode: parseControlMode(getField('ecp-setting-mode')),
  });
}

/** Parses the body of `GET /`, which identifies a player that refuses device info. */
export function parseUpnpDescription(xml: string): EcpResult<DeviceInfo> {
  const rootResult = parseXmlDocument(xml, 'root');
  if (rootResult.isErr()) return err(rootResult.error);
  const [device = {}] = getChildren(rootResult.value, 'device');

  const serial = getChildText(device, 'serialNumber');
  const isRokuDevice = getChildText(device, 'deviceType').startsWith(ROKU_DEVICE_TYPE_PREFIX);
  if (serial === '' || !isRokuDevice) return err({ kind: 'invalid-response' });

  const modelName = getChildText(device, 'modelName') || FALLBACK_MODEL_NAME;
  const formFactor = inferFormFactor(getChildText(device, 'manufacturer'), modelName);

  return ok({
    source: 'upnp-description',
    serial,
    defaultName: truncateName(getChildText(device, 'friendlyName') || modelName),
    hardware: {
      modelName,
      formFactor,
      macAddress: null,
      hasVolumeControl: formFactor === 'tv',
      hasPowerControl: formFactor === 'tv',
    },
    isPoweredOn: true,
    controlMode: 'restricted',
  });
}

function truncateName(name: string): string {
  return truncateCodePoints(name, MAX_PLAYER_NAME_LENGTH).trimEnd();
}

function getFormFactor(device: XmlElement, modelName: string): FormFactor {
  const tvFlag = getChildText(device, 'is-tv');
  if (tvFlag === 'true') return 'tv';
  if (getChildText(device, 'is-stick') === 'true') return 'stick';

  // OS 7 reports neither flag.
  const formFactor = inferFormFactor(getChildText(device, 'vendor-name'), modelName);
  return formFactor === 'tv' && tvFlag === 'false' ? 'box' : formFactor;
}

/** A TV's model name can be a stock number, so a vendor other than Roku also indicates a TV. */
function inferFormFactor(vendorName: string, modelName: string): FormFactor {
  if (/stick/i.test(modelName)) return 'stick';
  const isOtherVendor = vendorName !== '' && !/^roku/i.test(vendorName);
  return isOtherVendor || /\bTV\b/.test(modelName) ? 'tv' : 'box';
}

function getMacAddress(device: XmlElement): string | null {
  const isWired = getChildText(device, 'network-type') === 'ethernet';
  const macAddress = getChildText(device, isWired ? 'ethernet-mac' : 'wifi-mac').toLowerCase();
  return MAC_ADDRESS_PATTERN.test(macAddress) ? macAddress : null;
}

function parseControlMode(settingMode: string): ControlMode {
  if (settingMode === 'enabled' || settingMode === 'permissive') return 'allowed';
  if (settingMode === 'limited' || settingMode === 'disabled') return 'restricted';
  return 'unreported';
}
