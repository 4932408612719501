"""Cuts crops from the openly licensed photos in outlined.csv, whose clothes Fashionpedia's makers outlined.

The person head only has to tell hair, skin and background apart in what they left.
"""

import argparse
import csv
from pathlib import Path

import numpy as np
from pycocotools.coco import COCO

from closeups.crops import CROPS, cut, find_pose, write_crop
from common.images import read_rgb
from common.masks import grow, shrink
from person.labels import BACKGROUND, HAIR, NECKWEAR, PART_BITS, SKIN, any_of
from person.reading import read_parts
from person.scene import Scene

# Fashionpedia's names, each drawn over those before it, and the parts that they may be.
PARTS_OF_NAMES = {
    "tights": "bottom",
    "sock|shoe": "shoes",
    "leg warmer": "bottom shoes",
    "pants|shorts|skirt": "bottom",
    "shirt|top|sweater": "top",
    "dress|jumpsuit": "dress",
    "cardigan|jacket|vest|coat|cape|hood": "outer",
    "tie|scarf": "neckwear",
    "belt": "belt",
    "bag": "bag",
    "glove|watch": "skin",
    "headband": "head hair",
    "hat": "head",
    "glasses": "glasses",
}
BITS_OF_NAME = {name: any_of(parts.split()) for names, parts in PARTS_OF_NAMES.items() for name in names.split("|")}
# The head sees a patch for a square of this many of the crop's pixels.
PATCH_SIDE = 18
# Over more than this radius in pixels, a doubt is not just an edge, and any part that is likely enough is right.
WIDE_DOUBT, LIKELY, SURE = 3, 0.15, 0.8


def outlines(coco: COCO, photo: int) -> np.ndarray:
    labels = np.zeros((coco.imgs[photo]["height"], coco.imgs[photo]["width"]), np.uint16)
    for name, bits in BITS_OF_NAME.items():
        for piece in coco.imgToAnns[photo]:
            if coco.cats[piece["category_id"]]["name"].split(",")[0] == name:
                labels[coco.annToMask(piece) > 0] = bits
    return labels


def _wide(mask: np.ndarray) -> np.ndarray:
    return grow(shrink(mask, WIDE_DOUBT), WIDE_DOUBT + 1)


def with_bare_parts(crop: Scene) -> Scene:
    bare = read_parts(crop.rgb.astype(np.uint8), crop.labels.size // PATCH_SIDE**2)[0][..., :3]
    shares = bare / bare.sum(2, keepdims=True)
    labels = PART_BITS[shares.argmax(2)] | (shares > LIKELY) @ PART_BITS[:3] * _wide(shares.max(2) < SURE)
    # Outside the outlines, what the head takes for cloth may be a shadow, a beard or a necklace.
    labels[_wide((bare.sum(2) < 0.3) & (crop.labels == 0))] = BACKGROUND | HAIR | SKIN | NECKWEAR
    return Scene(crop.rgb, np.where(crop.labels == 0, labels, crop.labels))


def add_photo(photo: Path, labels: np.ndarray) -> None:
    scene = Scene(read_rgb(photo), labels)
    crop, pose = cut(scene, *find_pose(scene.rgb, labels > 0))
    write_crop(CROPS / "outlined" / photo.stem, with_bare_parts(crop), pose)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="Fashionpedia's validation photos")
    parser.add_argument("annotations", help="its instances_attributes_val2020.json")
    arguments = parser.parse_args()
    coco = COCO(arguments.annotations)
    numbers = {photo["file_name"]: number for number, photo in coco.imgs.items()}
    with Path(__file__).with_suffix(".csv").open() as table:
        for row in csv.DictReader(table):
            add_photo(arguments.folder / row["file"], outlines(coco, numbers[row["file"]]))


if __name__ == "__main__":
    main()
