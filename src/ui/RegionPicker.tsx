import { useState, type ReactElement } from 'react';
import { regionName, REGIONS, viewsOf, type Region } from '@/core/body';
import { BodyPair } from './BodyPair';
import { Button } from './Button';
import { Chips } from './Chips';
import { Field, type FieldProps } from './Field';

interface RegionPickerProps extends FieldProps {
  value: readonly Region[];
  onChange(value: Region[]): void;
}

/** Chooses body regions by a tap on the figures, or from a list of them all. */
export function RegionPicker({ value, onChange, ...field }: RegionPickerProps): ReactElement {
  const [isListed, setListed] = useState(false);
  const options = (isListed ? REGIONS : value).map((region) => ({
    value: region,
    label: regionName(region),
  }));
  return (
    <Field {...field}>
      <BodyPair
        height={290}
        marks={value.map((region) => ({ region, intensity: null, views: viewsOf(region) }))}
        onPressRegion={(region) =>
          onChange(value.includes(region) ? value.filter((other) => other !== region) : [...value, region])
        }
      />
      <Button
        label={isListed ? 'Hide the list' : 'Choose from a list'}
        variant="plain"
        onPress={() => setListed(!isListed)}
      />
      {options.length > 0 && (
        <Chips multiple hideLabel label={field.label} options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}
