import type { ReactElement } from 'react';

import type { IconGlyph } from '../../components/icon';
import { SwitchRow } from '../../components/switch-row';
import type { Settings } from '../../domain/app-state';
import { useActions, useSelector } from '../../state/store-context';

interface SettingSwitchProps {
  setting: Exclude<keyof Settings, 'repeatMs'>;
  label: string;
  icon: IconGlyph;
  isRequiredByScreenReader?: boolean;
}

export function SettingSwitch({
  setting,
  label,
  icon,
  isRequiredByScreenReader = false,
}: SettingSwitchProps): ReactElement {
  const { updateSettings } = useActions();
  const isOn = useSelector((state) => state.appState[setting]);
  const isForcedOn = useSelector((state) => isRequiredByScreenReader && state.isScreenReaderOn);

  return (
    <SwitchRow
      icon={icon}
      label={label}
      isOn={isOn || isForcedOn}
      disabledReason={isForcedOn ? 'Always on with a screen reader' : undefined}
      onChange={(value) => updateSettings({ [setting]: value })}
    />
  );
}
