"""Step 1: runs the backbone on several views of each street photo. Resumable."""

from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from common.backbone import PATCH, run_backbone
from common.paint import blur
from common.paths import WORK
from common.splits import Split, street_photos
from common.street import street_labels
from layers.patches import Patches
from layers.views import IS_CLOTH, view_of

FOLDER = WORK / "layers"
TAKES = 4
# The principal components are measured on this many photos.
SAMPLE = 70
# A patch with a smaller share of cloth is left out.
LEAST_CLOTH = 0.2


class Example(NamedTuple):
    patches: Tensor
    # The makers' labels that are in view, and each one's share of each patch.
    labels: list[int]
    shares: Tensor


@cache
def dressed_photos(split: Split) -> list[Path]:
    return [photo for photo in street_photos(split) if IS_CLOTH[street_labels(photo.stem)[::PATCH]].any()]


@cache
def patch_reader() -> Patches:
    path = FOLDER / "patches.pt"
    if not path.exists():
        views = [view_of(photo, 0) for photo in dressed_photos("train")[:SAMPLE]]
        sample = np.concatenate([run_backbone(rgb)[0][:, labels[::PATCH, ::PATCH] > 0].T for rgb, labels in views])
        FOLDER.mkdir(parents=True, exist_ok=True)
        torch.save(Patches(torch.from_numpy(sample)), path)
    return torch.load(path, weights_only=False)


def example_of(photo: Path, take: int) -> Example:
    path = FOLDER / f"{photo.stem}-{take}.pt"
    if not path.exists():
        rgb, labels = view_of(photo, take)
        seen = (torch.from_numpy(each)[None] for each in (run_backbone(rgb)[0], rgb, blur(labels > 0, 1)))
        present = np.unique(labels[labels > 0])
        shares = functional.avg_pool2d(torch.from_numpy(labels == present[:, None, None]).float(), PATCH).flatten(1).T
        is_cloth = shares.sum(1) > LEAST_CLOTH
        torch.save((patch_reader()(*seen)[is_cloth].half(), present.tolist(), shares[is_cloth]), path)
    return Example(*torch.load(path))


if __name__ == "__main__":
    for street_photo in dressed_photos("train"):
        for number in range(TAKES):
            example_of(street_photo, number)
