"""Step 1: outlines each labelled garment, with the trained cutout head or a street photo's own pixel labels."""

from anatomy.labels import read_labels
from common.masks import drop_specks, write_mask
from common.street import street_labels
from cutout.guess import guess

if __name__ == "__main__":
    for label in read_labels("tune") + read_labels("train"):
        if label.is_worn:
            write_mask(label.mask_path, street_labels(label.photo_path.stem) == int(label.photo.split("-")[1]))
        elif not label.mask_path.exists():
            write_mask(label.mask_path, drop_specks(guess(label.photo_path)[..., 0] > 0.5, 0.1))
