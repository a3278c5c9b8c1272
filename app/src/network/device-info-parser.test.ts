import * as fc from 'fast-check';
import { err } from 'neverthrow';

import { generateCorruptedText } from '../../../test/support/network/corrupted-text';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { parseDeviceInfo, parseUpnpDescription } from './device-info-parser';

const TV_FIELDS = {
  'vendor-name': 'TCL',
  'model-name': '50S455',
  'friendly-model-name': 'TCL•Roku TV',
  'user-device-name': 'Den',
  'is-tv': 'true',
  'wifi-mac': '02:00:00:AA:BB:01',
  'power-mode': 'PowerOn',
  'ecp-setting-mode': 'enabled',
};

function createDeviceInfoXml(fields: Record<string, string>): string {
  const elements = Object.entries({ 'serial-number': 'SERIAL1', ...fields }).map(
    ([name, value]) => `<${name}>${value}</${name}>`,
  );
  return `<?xml version="1.0" encoding="UTF-8" ?>\n<device-info>${elements.join('\n')}</device-info>`;
}

function parseFields(fields) {
  return parseDeviceInfo(createDeviceInfoXml(fields))._unsafeUnwrap();
}

describe('parseDeviceInfo', () => {
  test('reads a current TV', () => {
    expect(parseFields(TV_FIELDS)).toEqual({
      source: 'device-info',
      serial: 'SERIAL1',
      defaultName: 'Den',
      hardware: {
        modelName: 'TCL•Roku TV',
        formFactor: 'tv',
        macAddress: '02:00:00:aa:bb:01',
        hasVolumeControl: true,
        hasPowerControl: true,
      },
      isPoweredOn: true,
      controlMode: 'allowed',
    });
  });

  test.each([
    ['Roku', 'Roku 1', 'box'],
    ['Roku', 'Roku 2', 'box'],
    ['Roku', 'Roku 3', 'box'],
    ['Roku', 'Roku 4', 'box'],
    ['Roku', 'Roku Stick', 'stick'],
    ['Roku', 'Roku TV', 'tv'],
    ['Sharp', '43LB371', 'tv'],
  ])('classifies the OS 7 model %s "%s" as a %s', (vendorName, modelName, formFactor) => {
    const { hardware } = parseFields({ 'vendor-name': vendorName, 'model-name': modelName });

    expect(hardware).toMatchObject({ modelName, formFactor });
  });

  test.each([
    [{ 'model-name': '3820X', 'is-tv': 'false', 'is-stick': 'true' }, 'stick'],
    [{ 'model-name': 'Partner TV', 'is-tv': 'false', 'is-stick': 'false' }, 'box'],
    [{ 'model-name': '100012345', 'is-tv': 'true', 'is-stick': 'false' }, 'tv'],
  ])('prefers the flags to the model name in %j', (fields, expectedFormFactor) => {
    expect(parseFields(fields).hardware.formFactor).toBe(expectedFormFactor);
  });

  test.each([
    [{ 'user-device-name': 'User', 'friendly-device-name': 'Friendly' }, 'User'],
    [{ 'user-device-name': ' ', 'friendly-device-name': 'A', 'default-device-name': 'B' }, 'A'],
    [{ 'default-device-name': 'Default', 'model-name': 'Roku 2' }, 'Default'],
    [{ 'model-name': 'Roku 2' }, 'Roku 2'],
    [{}, 'Roku'],
  ])('takes the first non-empty name of %j', (fields, expectedName) => {
    expect(parseFields(fields).defaultName).toBe(expectedName);
  });

  test('cuts the name to 40 code points', () => {
    expect(parseFields({ 'user-device-name': '📺'.repeat(41) }).defaultName).toBe('📺'.repeat(40));
  });

  test.each([
    ['wifi', '02:00:00:00:00:0a'],
    ['ethernet', '02:00:00:00:00:0b'],
  ])('takes the MAC address of the %s interface', (networkType, expectedMacAddress) => {
    const { hardware } = parseFields({
      'network-type': networkType,
      'wifi-mac': '02:00:00:00:00:0a',
      'ethernet-mac': '02:00:00:00:00:0b',
    });

    expect(hardware.macAddress).toBe(expectedMacAddress);
  });

  test('discards a malformed MAC address', () => {
    expect(parseFields({ 'wifi-mac': '02:00:00' }).hardware.macAddress).toBeNull();
  });

  test.each([
    [{}, false, false],
    [{ 'supports-audio-volume-control': 'true' }, true, false],
    [{ 'supports-tv-power-control': 'true' }, false, true],
  ])('reads the capabilities of a box with %j', (fields, hasVolumeControl, hasPowerControl) => {
    expect(parseFields(fields).hardware).toMatchObject({ hasVolumeControl, hasPowerControl });
  });

  test.each([
    ['PowerOn', true],
    ['', true],
    ['Ready', false],
    ['DisplayOff', false],
    ['PowerOff', false],
  ])('reads power-mode "%s" as isPoweredOn %s', (powerMode, expectedValue) => {
    expect(parseFields({ 'power-mode': powerMode }).isPoweredOn).toBe(expectedValue);
  });

  test.each([
    ['enabled', 'allowed'],
    ['permissive', 'allowed'],
    ['limited', 'restricted'],
    ['disabled', 'restricted'],
    ['', 'unreported'],
  ])('reads ecp-setting-mode "%s" as %s', (settingMode, expectedMode) => {
    expect(parseFields({ 'ecp-setting-mode': settingMode }).controlMode).toBe(expectedMode);
  });

  test('rejects a document without a serial', () => {
    const xml = createDeviceInfoXml({ ...TV_FIELDS, 'serial-number': '' });

    expect(parseDeviceInfo(xml)).toEqual(err({ kind: 'invalid-response' }));
  });

  test('does not throw for any input', () => {
    const property = fc.property(generateCorruptedText(createDeviceInfoXml(TV_FIELDS)), (xml) => {
      expect(() => parseDeviceInfo(xml)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseUpnpDescription', () => {
  const DESCRIPTION_XML = `<root xmlns="urn:schemas-upnp-org:device-1-0"><device>
    <deviceType>urn:roku-com:device:player:1-0</deviceType>
    <friendlyName>Office</friendlyName><manufacturer>Roku</manufacturer>
    <modelName>4800X</modelName><serialNumber>SERIAL2</serialNumber>
  </device></root>`;

  test('identifies a player with restricted control', () => {
    expect(parseUpnpDescription(DESCRIPTION_XML)._unsafeUnwrap()).toMatchObject({
      source: 'upnp-description',
      serial: 'SERIAL2',
      defaultName: 'Office',
      hardware: { modelName: '4800X', formFactor: 'box', macAddress: null },
      controlMode: 'restricted',
    });
  });

  test.each([
    ['of another kind of device', DESCRIPTION_XML.replace('roku-com', 'schemas-upnp-org')],
    ['without a serial', DESCRIPTION_XML.replace('SERIAL2', '')],
    ['without a device', '<root/>'],
  ])('rejects a description %s', (_description, xml) => {
    expect(parseUpnpDescription(xml)).toEqual(err({ kind: 'invalid-response' }));
  });

  test('does not throw for any input', () => {
    const property = fc.property(generateCorruptedText(DESCRIPTION_XML), (xml) => {
      expect(() => parseUpnpDescription(xml)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
