"""The street photos' 59 labels, and which of our parts each may be."""

import csv
from pathlib import Path

import numpy as np
from PIL import Image

from common.paths import PHOTOS, WORK
from common.splits import Split, street_photos

FOLDER, HAND_FOLDER = WORK / "person", WORK / "hand"
HEAD_FOLDERS = {"person": FOLDER, "hand": HAND_FOLDER}

# In the order of PARTS in vision/src/person/person.ts. A label that stands under several parts is right as any of them.
_LABELS_OF_PART = {
    "background": "null",
    "hair": "hair",
    "skin": "skin accessories bracelet earrings gloves necklace ring watch",
    "glasses": "glasses sunglasses",
    "head": "hat accessories",
    "top": "blouse bodysuit bra hoodie intimate jumper necklace shirt sweater sweatshirt swimwear t-shirt top vest",
    "outer": "blazer cape cardigan coat hoodie jacket suit vest",
    "bottom": "jeans leggings panties pants shorts skirt stockings suit tights",
    "dress": "bodysuit dress necklace romper",
    "shoes": "boots clogs flats heels loafers pumps sandals shoes sneakers socks wedges",
    "neckwear": "scarf tie",
    "belt": "belt",
    "bag": "accessories bag purse wallet",
}
PARTS = list(_LABELS_OF_PART)

# What the try-on must never confuse, whichever garment a piece of cloth belongs to.
GROUPS = {
    "background": ["background"],
    "hair": ["hair"],
    "skin": ["skin", "glasses"],
    "clothes": ["top", "outer", "bottom", "dress", "neckwear"],
    "shoes": ["shoes"],
    "other": ["head", "belt", "bag"],
}

with (PHOTOS / "street-labels.csv").open() as _table:
    LABEL = {row["label"]: int(row["value"]) for row in csv.DictReader(_table)}

# Labels of our own. LIFELESS covers cloth and floor in a photo of an unworn garment: all but hair or skin is right.
# ABOVE_BAG is background between a hand and a bag, where the street labels often leave out the handles.
LIFELESS, ARM_SKIN, BODY_SKIN, ABOVE_BAG = range(len(LABEL), len(LABEL) + 4)
SKIN = [LABEL["skin"], ARM_SKIN, BODY_SKIN]

PARTS_OF_LABEL = np.array(
    [[name in _LABELS_OF_PART[part].split() for part in PARTS] for name in LABEL]
    + [[part not in ("hair", "skin") for part in PARTS]]
    + [[part == "skin" for part in PARTS]] * 2
    + [[{"background": 1, "bag": 0.6}.get(part, 0) for part in PARTS]],
    np.float32,
)
GROUP_OF_PART = np.array([[part in members for members in GROUPS.values()] for part in PARTS], np.float32)


def read_labels(photo: Path) -> np.ndarray:
    with Image.open(PHOTOS / "street-labels" / f"{photo.stem}.png") as image:
        return np.array(image)


def labelled_photos(split: Split) -> list[Path]:
    """The street photos, but for any whose labels are blank."""
    return [photo for photo in street_photos(split) if read_labels(photo).any()]


def read_notes(photo: str) -> dict[str, np.ndarray]:
    """What arms.py stored of a photo: its `labels` with the skin split, and where its `hands` are."""
    with np.load(FOLDER / "labels" / f"{photo}.npz") as notes:
        return dict(notes)
