import type { Garment } from "@penderie/core";
import { useCallback } from "react";
import { WardrobePane } from "../components/wardrobe/WardrobePane";
import type { TabScreenProps } from "../types/navigation";

export const WardrobeScreen = ({ navigation }: TabScreenProps<"Wardrobe">) => {
  const handlePressGarment = useCallback(
    ({ id }: Garment) => navigation.navigate("Garment", { garmentId: id }),
    [navigation],
  );
  return <WardrobePane onPressGarment={handlePressGarment} />;
};
