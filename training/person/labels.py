"""A pixel's label is a set of bits: each part that it may be, and what else is known of it."""

import numpy as np

from common.street import LABEL

# In the order of PARTS in vision/src/person/person.ts, with the names that the street photos' makers give each.
_NAMES_OF_PART = {
    "background": "null",
    "hair": "hair",
    "skin": "skin accessories bracelet earrings gloves necklace ring watch",
    "glasses": "glasses sunglasses",
    "head": "hat accessories",
    "top": "blouse bodysuit bra hoodie intimate jumper shirt sweater sweatshirt swimwear t-shirt top vest",
    "outer": "blazer cape cardigan coat hoodie jacket suit vest",
    "bottom": "jeans leggings panties pants shorts skirt stockings tights",
    "dress": "bodysuit dress romper",
    "shoes": "boots clogs flats heels loafers pumps sandals shoes sneakers socks wedges",
    "neckwear": "accessories necklace scarf tie",
    "belt": "belt",
    "bag": "accessories bag purse wallet",
}
PARTS = list(_NAMES_OF_PART)

BITS = 1 << np.arange(16, dtype=np.uint16)
BACKGROUND, HAIR, SKIN, GLASSES, HEAD, TOP, OUTER, BOTTOM, DRESS, SHOES, NECKWEAR, BELT, BAG, ARM, NOT_ARM, SKIRT = BITS
PART_BITS = BITS[: len(PARTS)]
ARM_SKIN, BODY_SKIN = SKIN | ARM, SKIN | NOT_ARM
GARMENT = TOP | OUTER | BOTTOM | DRESS
LIFELESS = PART_BITS.sum(dtype=np.uint16) & ~(HAIR | SKIN | GLASSES)

# What the try-on must never confuse, whichever garment a piece of cloth belongs to.
GROUPS = {
    "background": BACKGROUND,
    "hair": HAIR,
    "skin": SKIN | GLASSES,
    "clothes": GARMENT | NECKWEAR,
    "shoes": SHOES,
    "other": HEAD | BELT | BAG,
}
GROUP_OF_PART = (PART_BITS[:, None] & list(GROUPS.values()) > 0).astype(np.float32)


def any_of(parts: list[str]) -> np.uint16:
    return PART_BITS[np.isin(PARTS, parts)].sum(dtype=np.uint16)


BITS_OF_LABEL = np.array([any_of([part for part in PARTS if name in _NAMES_OF_PART[part].split()]) for name in LABEL])


def surely(labels: np.ndarray, parts: np.uint16) -> np.ndarray:
    return labels & ~(parts | ARM | NOT_ARM | SKIRT) == 0
