import type { Garment } from "@penderie/core";
import { Sheet, type SheetState } from "../common/Sheet";
import { TileGrid } from "../common/TileGrid";
import { GarmentTile } from "../wardrobe/GarmentTile";

type Props = SheetState & {
  title: string;
  garments: Garment[];
  chosen: Garment | undefined;
  onChoose: (garment: Garment) => void;
};

const COLUMNS = 3;
const TALLEST_ROW = 150;

/** A whole row at a glance, for when swiping to a piece would take long. */
export const PiecePicker = ({ garments, chosen, onChoose, ...sheet }: Props) => {
  const handlePress = (garment: Garment) => {
    onChoose(garment);
    sheet.onClose();
  };

  return (
    <Sheet listHeight={Math.ceil(garments.length / COLUMNS) * TALLEST_ROW} {...sheet}>
      <TileGrid
        items={garments}
        columns={COLUMNS}
        renderTile={(garment, { width }) => (
          <GarmentTile garment={garment} size={width} isSelected={garment === chosen} onPress={handlePress} />
        )}
      />
    </Sheet>
  );
};
