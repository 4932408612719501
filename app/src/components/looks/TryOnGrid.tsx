import { useTranslation } from "react-i18next";
import { selectTryOns, useAppSelector } from "../../store";
import { TileGrid } from "../common/TileGrid";
import { LOOK_THUMBNAIL_ASPECT } from "./LookThumbnail";
import { LookTile } from "./LookTile";
import { NoLooks } from "./NoLooks";

export const TryOnGrid = () => {
  const { t } = useTranslation();
  const tryOns = useAppSelector(selectTryOns);
  if (tryOns.length === 0) return <NoLooks title={t("looks.noTryOnsTitle")} message={t("looks.noTryOnsMessage")} />;

  return (
    <TileGrid
      items={tryOns}
      columns={2}
      aspect={LOOK_THUMBNAIL_ASPECT}
      renderTile={(tryOn, size) => <LookTile tryOn={tryOn} size={size} />}
    />
  );
};
