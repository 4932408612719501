"""Makes the stickers that labels.csv names, and pictures with nothing to wear in them."""

from functools import lru_cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageFilter

from common.masks import largest_square
from common.paths import PHOTOS, WORK
from common.street import LABEL, labelled_as, street_labels
from facts.outline import outline

PICTURES = WORK / "facts" / "pictures"


def street_areas(stem: str) -> dict[str, int]:
    """How many pixels of a street photo have each of its makers' labels."""
    counts = Image.fromarray(street_labels(stem)).histogram()
    return {label: counts[value] for label, value in LABEL.items() if counts[value]}


def street_sticker(stem: str, *labels: str) -> Image.Image:
    """What has one of these of the makers' labels in a street photo."""
    mask = Image.fromarray(labelled_as(street_labels(stem), *labels)).convert("L")
    sticker = Image.open(PHOTOS / "street" / f"{stem}.jpg").convert("RGB")
    sticker.putalpha(mask.filter(ImageFilter.BoxBlur(1)))
    return sticker


def photo_path(name: str) -> Path:
    source, file = name.split("/")
    return PHOTOS / "garments" / f"{file}.jpg" if source == "home" else PICTURES / name


def photo_sticker(path: Path) -> Image.Image:
    sticker = Image.open(path).convert("RGBA")
    alpha = np.array(sticker.getchannel("A"))
    # Shops paint a faint shadow under a cut-out product.
    sticker.putalpha(Image.fromarray(outline(path) if alpha.min() == 255 else alpha * (alpha > 150)))
    return sticker


@lru_cache(1)
def sticker_named(name: str) -> Image.Image:
    source, file = name.split("/")
    return street_sticker(*file.split("-", 1)) if source == "street" else photo_sticker(photo_path(name))


def _square_of(picture: Image.Image, region: np.ndarray) -> Image.Image:
    x, y, reach = largest_square(region)
    return picture.convert("RGB").crop((x - reach + 1, y - reach + 1, x + reach, y + reach))


def fabric_of(sticker: Image.Image) -> Image.Image:
    return _square_of(sticker, np.array(sticker.getchannel("A")) == 255)


def scenery_of(photo: Image.Image, is_scenery: np.ndarray, random: np.random.Generator) -> Image.Image:
    """A patch of floor, wall or street, square or with the ragged edge that a failed cutout has."""
    patch = _square_of(photo, is_scenery).convert("RGBA")
    if random.random() < 0.6:
        bumps = np.pad(random.normal(0.6, 0.6, (4, 4)), 1, constant_values=-1)
        patch.putalpha(Image.fromarray(cv2.resize(bumps, patch.size, interpolation=cv2.INTER_CUBIC) > 0))
    return patch
