import { FieldFrame, type FieldProps } from './FieldFrame';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { Row } from './Row';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicePillsProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function ChoicePills<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoicePillsProps<Value>) {
  return (
    <FieldFrame {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} wrap gap="sm">
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
