import type { ReactNode } from "react";
import { Pill } from "../common/Pill";
import { Wrap } from "../common/Wrap";

export type ChoicesProps<Value> = {
  options: readonly Value[];
  value: Value | null;
  name: (value: Value) => string;
  draw?: (value: Value) => ReactNode;
  onChoose: (value: Value) => void;
};

export const Choices = <Value extends string | number>({
  options,
  value,
  name,
  draw,
  onChoose,
}: ChoicesProps<Value>) => (
  <Wrap role="radiogroup">
    {options.map((option) => (
      <Pill
        key={option}
        role="radio"
        label={name(option)}
        adornment={draw?.(option)}
        isSelected={option === value}
        onPress={() => onChoose(option)}
      />
    ))}
  </Wrap>
);
