import { useState } from "react";

import { Chip, Row, Sheet } from "@/design-system";

interface MenuChipProps<Value> {
  /** Shown while nothing is chosen. */
  label: string;
  title: string;
  anyLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of options, of which she can choose one or none. */
export function MenuChip<Value>(props: MenuChipProps<Value>) {
  const { label, title, anyLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        selected={chosen && true}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Row wrap>
            {[{ value: undefined, label: anyLabel }, ...options].map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                selected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
