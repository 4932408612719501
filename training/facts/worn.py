"""Examples of pieces where they are worn, outlined as the person head outlines them."""

from collections.abc import Callable, Iterator
from functools import partial
from itertools import permutations

import cv2
import numpy as np
from PIL import Image

from common.splits import street_photos
from facts.alter import roughly_in_place
from facts.example import Example, Random
from facts.labels import NOT_WEARABLE, Labels, best, category_of, read_labels
from facts.squares import in_place
from facts.stickers import sticker_named, street_areas, street_sticker

# The makers' labels for what the person head counts as part of the bottom, or as a bottom of its own.
TIGHTS = ("tights", "stockings")
LEGWEAR = (*TIGHTS, "leggings")
OVER_TIGHTS = ("skirt", "shorts", "dress")
# In pixels of a street photo.
LEAST_LEGWEAR, LEAST_SOCKS, STRAP_GAP = 2000, 300, 21
# Neighbours that the person head can take for one piece, or make out of one.
NEIGHBOURS = {("top", "bottom"), ("outer", "top"), ("outer", "dress")}


def _both_ways(name: str, labels: Labels, sticker: Callable[[], Image.Image], suffix: str = "") -> Iterator[Example]:
    yield Example(name, f"worn{suffix}", labels, lambda _: in_place(sticker()), is_in_place=True)
    yield Example(name, f"rough{suffix}", labels, lambda random: roughly_in_place(sticker(), random), is_in_place=True)


def _with_feet(name: str, _: Random) -> Image.Image:
    """The skin between straps is often taken for shoe."""
    pixels = np.array(sticker_named(name))
    closed = cv2.morphologyEx(pixels[..., 3], cv2.MORPH_CLOSE, np.ones((STRAP_GAP, STRAP_GAP // 2), np.uint8))
    pixels[..., 3] = cv2.dilate(closed, np.ones((3, 3), np.uint8))
    return in_place(Image.fromarray(pixels))


def _in_place_together(stem: str, parts: list[str], _: Random) -> Image.Image:
    return in_place(street_sticker(stem, *parts))


def _as_one_piece(bottom: Labels) -> Labels:
    """A top with a skirt has the shape of a dress, and with trousers that of a jumpsuit, of which there are few."""
    return {"kind": ["dress" if best(bottom, "kind") == "skirt" else "jumpsuit"], "hem": bottom.get("hem", [])}


def _outlined_together(stem: str, pieces: dict[str, Labels], legwear: list[str]) -> Iterator[Example]:
    worn = {part: category_of(labels) for part, labels in pieces.items() if labels["wearable"] == ["yes"]}
    for first, second in permutations(worn, 2):
        if (worn[first], worn[second]) in NEIGHBOURS:
            both = partial(_in_place_together, stem, [first, second, *(legwear if worn[second] == "bottom" else [])])
            labels = {"pieces": ["two"]} | (_as_one_piece(pieces[second]) if worn[second] == "bottom" else {})
            yield Example(f"street/{stem}-{first}+{second}", "together", labels, both, is_in_place=True)


def _outfit_examples(stem: str) -> Iterator[Example]:
    areas = street_areas(stem)
    pieces = {part: read_labels()[name] for part in areas if (name := f"street/{stem}-{part}") in read_labels()}
    legwear = [part for part in LEGWEAR if areas.get(part, 0) > LEAST_LEGWEAR]
    bares_legs = any(best(labels, "kind") in OVER_TIGHTS for labels in pieces.values())
    # Tights are no piece of an outfit, and nor are leggings that are worn as tights.
    for part in legwear:
        if part in TIGHTS or bares_legs:
            pieces[part] = pieces.get(part, {}) | NOT_WEARABLE
    yield from _outlined_together(stem, pieces, legwear)
    for part in pieces:
        name, labels = f"street/{stem}-{part}", pieces[part] | {"pieces": ["one"]}
        yield from _both_ways(name, labels, partial(sticker_named, name))
        if legwear and best(labels, "kind") in OVER_TIGHTS:
            yield from _both_ways(name, labels, partial(street_sticker, stem, part, *legwear), "WithLegs")
        # The person head counts socks as shoes, which makes any shoe look like a boot.
        if category_of(labels) == "shoes" and areas.get("socks", 0) > LEAST_SOCKS:
            in_any_colour: Labels = labels | {"colour": [], "pattern": []}
            yield from _both_ways(name, in_any_colour, partial(street_sticker, stem, part, "socks"), "WithSocks")
        if category_of(labels) == "shoes" and best(labels, "kind") != "boots":
            yield Example(name, "withFeet", labels, partial(_with_feet, name), is_in_place=True)


def worn_examples() -> Iterator[Example]:
    for photo in street_photos("train") + street_photos("tune"):
        yield from _outfit_examples(photo.stem)
