"""Examples of pieces where they are worn, outlined as the person head outlines them."""

from collections.abc import Callable, Iterator
from functools import partial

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
# In pixels of a street photo.
LEAST_LEGWEAR, STRAP_GAP = 2000, 21


def _both_ways(name: str, labels: Labels, sticker: Callable[[], Image.Image], suffix: str = "") -> Iterator[Example]:
    yield Example(name, f"worn{suffix}", labels, lambda _: in_place(sticker()), is_in_place=True)
    yield Example(name, f"rough{suffix}", labels, lambda random: roughly_in_place(sticker(), random), is_in_place=True)


def _with_feet(name: str, _: Random) -> Image.Image:
    """The skin between straps is often taken for shoe."""
    pixels = np.array(sticker_named(name))
    closed = cv2.morphologyEx(pixels[..., 3], cv2.MORPH_CLOSE, np.ones((STRAP_GAP, STRAP_GAP // 2), np.uint8))
    pixels[..., 3] = cv2.dilate(closed, np.ones((3, 3), np.uint8))
    return in_place(Image.fromarray(pixels))


def _outfit_examples(stem: str) -> Iterator[Example]:
    areas = street_areas(stem)
    pieces = {part: read_labels()[name] for part in areas if (name := f"street/{stem}-{part}") in read_labels()}
    legwear = [part for part in LEGWEAR if areas.get(part, 0) > LEAST_LEGWEAR]
    bares_legs = any(best(labels, "kind") in ("skirt", "shorts", "dress") for labels in pieces.values())
    # Tights are no piece of an outfit, and nor are leggings that are worn as tights.
    for part in legwear:
        if part in TIGHTS or bares_legs:
            pieces[part] = pieces.get(part, {}) | NOT_WEARABLE
    for part, labels in pieces.items():
        name = f"street/{stem}-{part}"
        yield from _both_ways(name, labels, partial(sticker_named, name))
        if legwear and best(labels, "kind") in ("skirt", "shorts"):
            yield from _both_ways(name, labels, partial(street_sticker, stem, part, *legwear), "WithLegs")
        if category_of(labels) == "shoes" and best(labels, "kind") != "boots":
            yield Example(name, "withFeet", labels, partial(_with_feet, name), is_in_place=True)


def worn_examples() -> Iterator[Example]:
    for photo in street_photos("train") + street_photos("tune"):
        yield from _outfit_examples(photo.stem)
