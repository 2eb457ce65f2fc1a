import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../shared/ui/buttons/Chip';
import {OptionSheet} from '../../shared/ui/overlays/OptionSheet';

const MAX_CHIP_SCALE = 1.3;

type SearchFilterProps<Value> = {
  kind: 'form' | 'strength';
  options: {value: Value; productCount: number}[];
  value: Value | undefined;
  formatValue?: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
  /** Shown below the options. */
  children?: ReactNode;
};

export const SearchFilter = <Value extends string>({
  kind,
  options,
  value,
  formatValue = String,
  onChange,
  children,
}: SearchFilterProps<Value>): ReactElement => {
  const {t} = useTranslation('productSearch');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`filters.${kind}.title`);
  const allTitle = t(`filters.${kind}.all`);
  return (
    <>
      <Chip
        icon={ChevronDown}
        title={value ? formatValue(value) : title}
        aria-label={t('filters.label', {
          filter: title,
          value: value ? formatValue(value) : allTitle,
        })}
        variant={value ? 'selected' : 'neutral'}
        maxFontScale={MAX_CHIP_SCALE}
        disabled={!value && options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | ''>
        title={t(`filters.${kind}.sheetTitle`)}
        options={[
          {value: '', title: allTitle},
          ...options.map(option => ({
            value: option.value,
            title: formatValue(option.value),
            subtitle: t('filters.productCount', {count: option.productCount}),
          })),
        ]}
        selectedValue={value ?? ''}
        isOpen={isOpen}
        onSelect={selectedValue => onChange(selectedValue || undefined)}
        onClose={() => setIsOpen(false)}>
        {children}
      </OptionSheet>
    </>
  );
};
