import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { ListOption } from '@/components/ui/OptionList';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { type Preferences, updatePreferences, usePreferences } from '@/services/preferences';
import type { IconName } from '@/theme/icons';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  label: string;
  icon: IconName;
  options: readonly ListOption<Preferences[Name]>[];
  /** Shown instead of the selected option's label. */
  valueLabel?: string;
}

/** Shows one preference and opens a sheet to change it. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  label,
  icon,
  options,
  valueLabel,
}: PreferenceRowProps<Name>): ReactElement {
  const value = usePreferences()[name];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={valueLabel ?? options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onSelect={(selectedValue) => updatePreferences({ [name]: selectedValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
