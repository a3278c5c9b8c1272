import type { FakeChannel } from './channel-catalog';
import {
  type ControlSetting,
  renderActiveApp,
  renderApps,
  renderDeviceInfo,
  renderIcon,
  renderUpnpDescription,
} from './player-documents';
import type { PlayerProfile } from './player-profiles';

const LITERAL_PREFIX = 'Lit_';
const PARAMETER_PATTERN = /^(\/keypress|\/launch|\/query\/icon)\/([^/?#]+)$/;

export interface EcpResponse {
  status: number;
  body?: string;
  contentType?: string;
}

/** The state and ECP behaviour of a player, without a transport. */
export class FakePlayer {
  controlMode: ControlSetting = 'enabled';
  isPoweredOn = true;
  channels: readonly FakeChannel[];
  runningChannelId: string | null = null;
  typedText = '';
  /** The accepted keys, decoded: `Select`, `Lit_é`. */
  readonly receivedKeys: string[] = [];
  readonly launchedChannelIds: string[] = [];
  readonly profile: PlayerProfile;
  private readonly logCommand: ((description: string) => void) | undefined;

  constructor(profile: PlayerProfile, logCommand?: (description: string) => void) {
    this.profile = profile;
    this.channels = profile.channels;
    this.logCommand = logCommand;
  }

  protected routeRequest(method: string, path: string): EcpResponse {
    const [, routePath = path, encodedParameter = ''] = PARAMETER_PATTERN.exec(path) ?? [];
    const route = `${method} ${routePath}`;
    // Like a real player, this reads "+" as a space and stops at an unencoded "&".
    const parameter = new URLSearchParams(`value=${encodedParameter}`).get('value') ?? '';

    if (route === 'GET /') return createXmlResponse(renderUpnpDescription(this.profile));
    if (this.controlMode === 'disabled') return { status: 401 };
    if (route === 'GET /query/device-info') {
      return createXmlResponse(renderDeviceInfo(this.profile, this.isPoweredOn, this.controlMode));
    }
    if (this.controlMode === 'limited') return { status: 403 };

    switch (route) {
      case 'GET /query/apps':
        return createXmlResponse(renderApps(this.channels));
      case 'GET /query/active-app':
        return createXmlResponse(renderActiveApp(this.findChannel(this.runningChannelId)));
      case 'GET /query/icon':
        return this.getIcon(parameter);
      case 'POST /keypress':
        return this.pressKey(parameter);
      case 'POST /launch':
        return this.launchChannel(parameter);
      default:
        return { status: 404 };
    }
  }

  private findChannel(channelId: string | null): FakeChannel | undefined {
    return this.channels.find(({ id }) => id === channelId);
  }

  private getIcon(channelId: string): EcpResponse {
    const icon = this.findChannel(channelId)?.icon;
    if (!icon) return { status: 404 };
    return { status: 200, body: renderIcon(icon), contentType: 'image/svg+xml' };
  }

  private pressKey(key: string): EcpResponse {
    this.receivedKeys.push(key);
    if (key.startsWith(LITERAL_PREFIX)) this.typedText += key.slice(LITERAL_PREFIX.length);
    if (key === 'Backspace') this.typedText = Array.from(this.typedText).slice(0, -1).join('');
    if (key === 'Home') this.runningChannelId = null;
    if (key === 'PowerOn') this.isPoweredOn = true;
    if (key === 'PowerOff') this.isPoweredOn = false;
    this.logCommand?.(key);
    return { status: 200 };
  }

  private launchChannel(channelId: string): EcpResponse {
    const channel = this.findChannel(channelId);
    if (!channel) return { status: 404 };
    this.launchedChannelIds.push(channelId);
    this.runningChannelId = channelId;
    this.logCommand?.(`Launch ${channel.name}`);
    return { status: 200 };
  }
}

function createXmlResponse(body: string): EcpResponse {
  return { status: 200, body, contentType: 'text/xml; charset=utf-8' };
}
