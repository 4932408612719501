import type { Garment } from "@penderie/core";
import { useEffect, useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLocale } from "../../i18n/locale";
import type { Size } from "../../utils/geometry";
import { PlacedPiece, PlacedPieces } from "./PlacedPiece";
import { PLACES, PLACES_IN_VIEW, SETTLE, SYSTEM_SIGN, Turntable } from "./Turntable";

type Props = {
  slots: (Garment | null)[];
  index: number;
  size: Size;
  onChange: (index: number) => void;
  onPressChosen: () => void;
};

/** Less than half a place, so that it does not count as a turn. */
const JOLT = 0.4;

/** In points. In a taller row, as that of dresses, a thumbnail looks soft. */
const THUMBNAIL_HEIGHT = 160;
/** A piece that only passes through the middle is not worth its full picture. */
const REST_MS = 400;

const wrapped = (value: number, length: number) => ((value % length) + length) % length;

/** Deals the slots around the chosen one onto a turntable, so that a row of 500 pieces costs no more than a row of 5. */
export const PieceCarousel = ({ slots, index, size, onChange, onPressChosen }: Props) => {
  const placeWidth = size.width / PLACES_IN_VIEW;
  // Where the language reads against the system, the slots are dealt backwards.
  const step = useLocale().isRtl ? -SYSTEM_SIGN : SYSTEM_SIGN;
  const offset = useSharedValue(0);
  const shownIndex = useRef(index);
  const [turns, setTurns] = useState(0);

  const handleTurn = (turnsNow: number) => {
    const turnedTo = wrapped(index + step * (turnsNow - turns), slots.length);
    shownIndex.current = turnedTo;
    setTurns(turnsNow);
    onChange(turnedTo);
  };

  useAnimatedReaction(
    () => Math.round(-offset.get() / placeWidth),
    (turnsNow, before) => {
      if (turnsNow !== (before ?? turns)) scheduleOnRN(handleTurn, turnsNow);
    },
  );

  // A piece chosen elsewhere, as by the dice, swings in.
  useEffect(() => {
    if (shownIndex.current === index) return;
    shownIndex.current = index;
    offset.set((JOLT - turns) * placeWidth);
    offset.set(withSpring(-turns * placeWidth, SETTLE));
  }, [index, turns, placeWidth, offset]);

  const [sharpId, setSharpId] = useState<string>();
  const wantedSharpId = size.height > THUMBNAIL_HEIGHT ? slots[index]?.id : undefined;
  useEffect(() => {
    const timer = setTimeout(() => setSharpId(wantedSharpId), REST_MS);
    return () => clearTimeout(timer);
  }, [wantedSharpId]);

  const middle = Math.floor(PLACES.length / 2);
  const placed = PLACES.map((place) => {
    const fromMiddle = wrapped(place - turns + middle, PLACES.length) - middle;
    const bringToMiddle = () => offset.set(withSpring(-(turns + fromMiddle) * placeWidth, SETTLE));
    const garment = slots[wrapped(index + step * fromMiddle, slots.length)];
    return { garment, isLarge: garment?.id === sharpId, onPress: fromMiddle === 0 ? onPressChosen : bringToMiddle };
  });

  return (
    <PlacedPieces value={placed}>
      <Turntable size={size} offset={offset} Content={PlacedPiece} />
    </PlacedPieces>
  );
};
