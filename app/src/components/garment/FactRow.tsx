import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import { useSheet } from "../common/useSheet";
import { Choices, type ChoicesProps } from "./Choices";

type Props<Value> = ChoicesProps<Value> & { label: string };

/** One fact about a garment, with the sheet that changes it. */
export const FactRow = <Value extends string | number>({ label, ...choices }: Props<Value>) => {
  const sheet = useSheet();
  const { value, name, draw, onChoose } = choices;

  const handleChoose = (chosen: Value) => {
    onChoose(chosen);
    sheet.state.onClose();
  };

  return (
    <>
      <ListRow
        label={label}
        onPress={sheet.open}
        {...(value !== null && { value: name(value), adornment: draw?.(value) })}
      />
      <Sheet {...sheet.state} title={label}>
        <Choices {...choices} onChoose={handleChoose} />
      </Sheet>
    </>
  );
};
