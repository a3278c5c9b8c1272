import type { IconGlyph } from '../../components/icon';
import {
  ArrowLeftIcon,
  AsteriskIcon,
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  CircleDotIcon,
  FastForwardIcon,
  HouseIcon,
  RewindIcon,
  RotateCcwIcon,
  Volume1Icon,
  Volume2Icon,
  VolumeXIcon,
} from '../../components/icons';
import { PlayPauseIcon } from '../../components/play-pause-icon';
import type { RemoteKey } from '../../domain/keys';

export const KEY_APPEARANCE: Record<RemoteKey, { label: string; icon: IconGlyph }> = {
  Up: { label: 'Up', icon: ChevronUpIcon },
  Down: { label: 'Down', icon: ChevronDownIcon },
  Left: { label: 'Left', icon: ChevronLeftIcon },
  Right: { label: 'Right', icon: ChevronRightIcon },
  Select: { label: 'OK', icon: CircleDotIcon },
  Back: { label: 'Back', icon: ArrowLeftIcon },
  Home: { label: 'Home', icon: HouseIcon },
  Info: { label: 'Info', icon: AsteriskIcon },
  InstantReplay: { label: 'Replay', icon: RotateCcwIcon },
  Play: { label: 'Play or pause', icon: PlayPauseIcon },
  Rev: { label: 'Rewind', icon: RewindIcon },
  Fwd: { label: 'Fast-forward', icon: FastForwardIcon },
  VolumeUp: { label: 'Volume up', icon: Volume2Icon },
  VolumeDown: { label: 'Volume down', icon: Volume1Icon },
  VolumeMute: { label: 'Mute', icon: VolumeXIcon },
};
