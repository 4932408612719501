import type { Garment } from "@penderie/core";
import { useEffect, useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "../../utils/geometry";
import { PlacedPiece, PlacedPieces } from "./PlacedPiece";
import { PLACES, PLACES_IN_VIEW, SETTLE, Turntable } from "./Turntable";

type Props = {
  slots: (Garment | null)[];
  index: number;
  size: Size;
  onChange: (index: number) => void;
  onPressChosen: () => void;
};

/** Less than half a place, so that it does not count as a turn. */
const JOLT = 0.4;

const wrapped = (value: number, length: number) => ((value % length) + length) % length;

/** Deals the slots around the chosen one onto a turntable, so that a row of 500 pieces costs no more than a row of 5. */
export const PieceCarousel = ({ slots, index, size, onChange, onPressChosen }: Props) => {
  const placeWidth = size.width / PLACES_IN_VIEW;
  const offset = useSharedValue(0);
  const shownIndex = useRef(index);
  const [turns, setTurns] = useState(0);

  const handleTurn = (turnsNow: number) => {
    const turnedTo = wrapped(index + turnsNow - turns, slots.length);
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

  const middle = Math.floor(PLACES.length / 2);
  const placed = PLACES.map((place) => {
    const fromMiddle = wrapped(place - turns + middle, PLACES.length) - middle;
    const bringToMiddle = () => offset.set(withSpring(-(turns + fromMiddle) * placeWidth, SETTLE));
    return {
      garment: slots[wrapped(index + fromMiddle, slots.length)],
      onPress: fromMiddle === 0 ? onPressChosen : bringToMiddle,
    };
  });

  return (
    <PlacedPieces value={placed}>
      <Turntable size={size} offset={offset} Content={PlacedPiece} />
    </PlacedPieces>
  );
};
