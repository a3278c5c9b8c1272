import type { ChannelList, StoreState } from '../store-state';

const UNLOADED_CHANNEL_LIST: ChannelList = {
  channels: [],
  runningChannelId: null,
  isLoading: true,
  error: null,
};

export function selectChannelList(state: StoreState, playerId: string): ChannelList {
  return state.channelListsByPlayerId[playerId] ?? UNLOADED_CHANNEL_LIST;
}
