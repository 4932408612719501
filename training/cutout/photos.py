"""The photos that the cutout head learns from, and the size at which it sees them."""

import json
from functools import cache
from pathlib import Path
from urllib.request import urlretrieve

import cv2
import numpy as np

from common.backbone import PATCH
from common.images import read_rgb
from common.paths import WORK
from common.splits import GarmentPhoto, garment_photos

# Width, then height.
Size = tuple[int, int]

FOLDER = WORK / "cutout"
# The head sees about this many patches, whatever the photo's proportions: 336 x 448 pixels at 3:4.
PATCH_COUNT = 768
# In pixels: larger photos are shrunk to this.
LONGEST_SIDE = 900


@cache
def home_photos() -> list[GarmentPhoto]:
    return garment_photos("train")


@cache
def shop_photos() -> list[Path]:
    paths = []
    for source in json.loads(Path(__file__).with_name("shop-photos.json").read_text()):
        for file in source["files"]:
            path = FOLDER / "shop" / f"{source['repository'].split('/')[1]}/{file}".replace("/", "-")
            if not path.exists():
                path.parent.mkdir(parents=True, exist_ok=True)
                folder = "https://raw.githubusercontent.com/{repository}/{commit}/{folder}".format(**source)
                urlretrieve(f"{folder}/{file}", path)
            paths.append(path)
    return paths


def view_size(aspect: float, patches: int = PATCH_COUNT) -> Size:
    """The width and height at which the head sees a picture whose width is `aspect` times its height."""
    return round((patches * aspect) ** 0.5) * PATCH, round((patches / aspect) ** 0.5) * PATCH


def resize(image: np.ndarray, size: Size) -> np.ndarray:
    return cv2.resize(
        image, size, interpolation=cv2.INTER_AREA if size[0] < 0.75 * image.shape[1] else cv2.INTER_LINEAR
    )


def to_view(image: np.ndarray) -> np.ndarray:
    return resize(image, view_size(image.shape[1] / image.shape[0]))


def read_small(photo: Path) -> np.ndarray:
    rgb = read_rgb(photo)
    factor = min(1, LONGEST_SIDE / max(rgb.shape))
    return cv2.resize(rgb, None, fx=factor, fy=factor, interpolation=cv2.INTER_AREA)
