import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colours, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Pulse } from "../common/Pulse";
import { Tile } from "../common/Tile";
import { hasFailed, HITCH_ICONS, hitchOf, type WardrobeItem } from "./hitches";
import { useItemPhotoUri } from "./useItemPhotoUri";

type Props = { item: WardrobeItem; size: number; onPress: (item: WardrobeItem) => void };

export const UnfinishedTile = ({ item, size, onPress }: Props) => {
  const { t } = useTranslation();
  const uri = useItemPhotoUri(item);
  const hitch = hitchOf(item);
  const label = t(`hitches.${hitch}`);
  const icon = <Icon name={HITCH_ICONS[hitch]} colour={hasFailed(item) ? "danger" : "text"} />;

  return (
    <Tile
      label={label}
      size={size}
      disabled={hitch === "processing"}
      onPress={() => onPress(item)}
      style={[styles.tile, hasFailed(item) && styles.failed]}
    >
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
      {hitch === "processing" ? <Pulse>{icon}</Pulse> : icon}
      <AppText variant="caption" weight="semiBold" isCentred numberOfLines={3}>
        {label}
      </AppText>
    </Tile>
  );
};

const styles = StyleSheet.create({
  tile: { gap: space.xs, overflow: "hidden", padding: space.xs, borderWidth: 0, backgroundColor: colours.accentSoft },
  failed: { backgroundColor: colours.dangerSoft },
  photo: { opacity: 0.22 },
});
