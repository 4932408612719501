"""Step 1: outlines the garment in each photo. The last head guesses, and the teacher redraws its guess."""

from collections import Counter
from pathlib import Path

import numpy as np
from PIL import Image

from common.masks import drop_specks, write_mask
from cutout.answers import answer_of, guess_path, mask_path
from cutout.guess import guess
from cutout.labelled import answer_path, marks_of
from cutout.outline import outline
from cutout.photos import home_photos, read_small, shop_photos

# A few contributors took hundreds of photos on one background, which would crowd out the other rooms.
MOST_PER_CONTRIBUTOR = 45
SCARCE_KINDS = {"Shoes", "Hat", "Undershirt", "Top"}


def _ask_teacher(photo: Path, is_footwear: bool) -> None:
    alpha = np.array(Image.open(photo).convert("RGBA"))[..., 3] / 255
    if alpha.min() == 0:
        # A shop's own cutout needs only its faint drop shadow taken away.
        write_mask(mask_path(photo), np.clip((alpha - 0.4) / 0.6, 0, 1))
        return
    garment, cover = guess(photo).transpose(2, 0, 1)
    if garment.max() > 0.5:
        write_mask(guess_path(photo), np.dstack([garment, cover, 0 * cover]))
        write_mask(mask_path(photo), outline(read_small(photo), drop_specks(garment > 0.5, 0.1), is_footwear))


def label(photo: Path, is_footwear: bool) -> None:
    if not mask_path(photo).exists():
        _ask_teacher(photo, is_footwear)
    if mask_path(photo).exists():
        write_mask(answer_path(photo), answer_of(photo))


if __name__ == "__main__":
    taken: Counter[int] = Counter()
    for each in home_photos():
        taken[each.contributor] += each.kind not in SCARCE_KINDS
        if each.kind in SCARCE_KINDS or taken[each.contributor] <= MOST_PER_CONTRIBUTOR or marks_of(each.path):
            label(each.path, each.kind == "Shoes")
    for path in shop_photos():
        label(path, is_footwear=False)
