import type { ChannelIcon, FakeChannel } from './channel-catalog';
import type { PlayerProfile } from './player-profiles';

/** "Control by mobile apps". `unreported` is a player from before OS 14.1, which accepts keys. */
export type ControlSetting = 'enabled' | 'limited' | 'disabled' | 'unreported';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" ?>';

export function renderDeviceInfo(
  profile: PlayerProfile,
  isPoweredOn: boolean,
  controlMode: ControlSetting,
): string {
  return `${XML_DECLARATION}
<device-info>
  <serial-number>${profile.serial}</serial-number>
  <vendor-name>${escapeXml(profile.vendorName)}</vendor-name>
  <friendly-model-name>${escapeXml(profile.modelName)}</friendly-model-name>
  <user-device-name>${escapeXml(profile.name)}</user-device-name>
  <is-tv>${String(profile.formFactor === 'tv')}</is-tv>
  <is-stick>${String(profile.formFactor === 'stick')}</is-stick>
  <network-type>wifi</network-type>
  <wifi-mac>${profile.macAddress}</wifi-mac>
  <power-mode>${isPoweredOn ? 'PowerOn' : 'Ready'}</power-mode>
  ${controlMode === 'unreported' ? '' : `<ecp-setting-mode>${controlMode}</ecp-setting-mode>`}
</device-info>`;
}

export function renderUpnpDescription(profile: PlayerProfile): string {
  return `${XML_DECLARATION}
<root xmlns="urn:schemas-upnp-org:device-1-0">
  <device>
    <deviceType>urn:roku-com:device:player:1-0</deviceType>
    <friendlyName>${escapeXml(profile.name)}</friendlyName>
    <manufacturer>${escapeXml(profile.vendorName)}</manufacturer>
    <modelName>${escapeXml(profile.modelName)}</modelName>
    <serialNumber>${profile.serial}</serialNumber>
  </device>
</root>`;
}

export function renderApps(channels: readonly FakeChannel[]): string {
  return `${XML_DECLARATION}\n<apps>${channels.map(renderApp).join('\n')}</apps>`;
}

export function renderActiveApp(channel: FakeChannel | undefined): string {
  const app = channel ? renderApp(channel) : '<app>Roku</app>';
  return `${XML_DECLARATION}\n<active-app>${app}</active-app>`;
}

export function renderIcon({ color, path }: ChannelIcon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="240" viewBox="0 0 80 60">
  <rect width="80" height="60" fill="${color}"/>
  <path d="${path}" transform="translate(28 18)" fill="none" stroke="#fff" stroke-width="1.8"
    stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
}

function renderApp({ id, name }: FakeChannel): string {
  return `<app id="${escapeXml(id)}" type="appl" version="1.0.0">${escapeXml(name)}</app>`;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}
