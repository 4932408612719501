"""Step 1: outlines each labelled garment, with the trained cutout head or a street photo's own pixel labels."""

from pathlib import Path

import numpy as np
import torch
from torch.nn import functional

from anatomy.labels import read_labels
from common.images import read_rgb
from cutout.export import ServedHead
from cutout.features import features_of
from cutout.masks import drop_specks, write_mask
from cutout.photos import CELL, resize
from person.labels import read_labels as read_pixel_labels


@torch.inference_mode()
def outline(cutter: ServedHead, photo: Path) -> np.ndarray:
    rgb, features = read_rgb(photo), torch.tensor(features_of(photo))[None]
    detail = resize(rgb, (features.shape[2] * CELL, features.shape[1] * CELL))
    pixels = torch.tensor(detail)[None].permute(0, 3, 1, 2) / 255
    notes, *_ = cutter.head.read(features * cutter.scale, functional.avg_pool2d(pixels, CELL))
    return drop_specks(resize(cutter.head.draw(notes, pixels)[0, 0].numpy(), (rgb.shape[1], rgb.shape[0])) > 0, 0.1)


if __name__ == "__main__":
    cutter = ServedHead().eval()
    for label in read_labels("tune") + read_labels("train"):
        if label.is_worn:
            write_mask(label.mask_path, read_pixel_labels(label.photo_path) == int(label.photo.split("-")[1]))
        elif not label.mask_path.exists():
            write_mask(label.mask_path, outline(cutter, label.photo_path))
