export interface ChannelIcon {
  color: string;
  /** SVG path data on a 24 by 24 grid. */
  path: string;
}

export interface FakeChannel {
  id: string;
  name: string;
  /** Without it, the icon request gets a 404. */
  icon?: ChannelIcon;
}

const ICON_PATHS = {
  antenna: 'M12 21V9M3 9h18M7 4 4 14M12 4 9 14M17 4l-3 10M21.5 4l-3 10',
  chefHat: 'M7 21v-8a4 4 0 1 1 1-7.5 4.2 4.2 0 0 1 8 0 4 4 0 1 1 1 7.5v8zM7 17h10',
  clapperboard: 'M3 11h18v10H3zM3 11 2 7l17-4.5 1 4zM7 5.7l3 3.4M13 4.1l3 3.4',
  globe: 'M2 12a10 10 0 0 1 20 0 10 10 0 0 1-20 0h20M12 2c-6 6-6 14 0 20 6-6 6-14 0-20',
  hdmiPort: 'M2 8h20v5l-4 3.5H6L2 13zM7 12h10',
  leaf: 'M6 18C2 9 10 4 21 3c0 11-5 19-15 15zM3 21 13 11',
  paperPlane: 'M22 3 2 10l7 4 4 7zM9 14 22 3',
  rocket: 'M8 12c3-7 8-10 14-10 0 6-3 11-10 14zM10 8H5l-2 4h5M16 14v5l-4 2v-5M6 18l-3 3M16 8h.1',
  trophy: 'M7 3h10v7a5 5 0 0 1-10 0zM7 5H3c0 4 1 6 4 6M17 5h4c0 4-1 6-4 6M12 15v6M7 21h10',
  waveform: 'M2 11v2M6 7v10M10 3v18M14 8v8M18 5v14M22 11v2',
};

export const STREAMING_CHANNELS: readonly FakeChannel[] = [
  { id: '101', name: 'Cinema', icon: { color: '#C62F3B', path: ICON_PATHS.clapperboard } },
  { id: '102', name: 'Nature+', icon: { color: '#15774E', path: ICON_PATHS.leaf } },
  { id: '103', name: 'Daily News', icon: { color: '#1D55C3', path: ICON_PATHS.globe } },
  { id: '104', name: 'Arena Sports', icon: { color: '#C9621A', path: ICON_PATHS.trophy } },
  { id: '105', name: 'Cartoon Club', icon: { color: '#B83784', path: ICON_PATHS.rocket } },
  { id: '106', name: 'Home Cooking', icon: { color: '#997513', path: ICON_PATHS.chefHat } },
  { id: '107', name: 'Indie Shorts' },
  { id: '108', name: 'Radio Wave', icon: { color: '#0F7480', path: ICON_PATHS.waveform } },
  { id: '109', name: 'Travel Now', icon: { color: '#5540C4', path: ICON_PATHS.paperPlane } },
];

export const TV_INPUTS: readonly FakeChannel[] = [
  { id: 'tvinput.hdmi1', name: 'HDMI 1', icon: { color: '#1D202A', path: ICON_PATHS.hdmiPort } },
  { id: 'tvinput.hdmi2', name: 'HDMI 2', icon: { color: '#1D202A', path: ICON_PATHS.hdmiPort } },
  { id: 'tvinput.dtv', name: 'Live TV', icon: { color: '#33384A', path: ICON_PATHS.antenna } },
];
