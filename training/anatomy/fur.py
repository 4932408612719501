"""Step 5: writes vision/models/fur.onnx, which tells for each patch of a close-up of the neck whether it is fur.

fur.csv is model-labelled. It names stickers as facts/labels.csv does, and gives runs of x and y in their pixels: points
on fur, and on the cloth beside it. A sticker without points has no fur.
"""

import csv
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from PIL import Image
from torch import Tensor, nn

from anatomy.views import SIDE
from common.backbone import FEATURES, PATCH, run_backbone
from common.graphs import export_head
from common.paths import MODELS
from common.probe import fit_probe
from facts.stickers import sticker_named

GRID = SIDE // PATCH
# How many views are taken of a piece with fur, and how many patches from the one view of any other.
FUR_VIEWS, CLOTH_PATCHES = 4, 40


class EachPatch(nn.Module):
    def __init__(self, probe: nn.Linear) -> None:
        super().__init__()
        self.probe = probe

    def forward(self, patches: Tensor) -> Tensor:
        return torch.sigmoid(self.probe(patches.movedim(1, 3))).movedim(3, 1)


def _close_up(sticker: Image.Image, random: np.random.Generator) -> tuple[int, int, int, int]:
    """About the frame that the landmarks would give, which these stickers lack."""
    left, top, right, bottom = sticker.getbbox() or (0, 0, *sticker.size)
    side = round(random.uniform(0.5, 0.75) * min(right - left, bottom - top))
    x, y = (left + right - side) // 2, top + round(random.uniform(-0.2, 0.08) * side)
    return x, y, x + side, y + side


def _patches(row: dict[str, str], random: np.random.Generator) -> Iterator[tuple[np.ndarray, bool]]:
    sticker = sticker_named(row["sticker"])
    for _ in range(FUR_VIEWS if row["fur"] else 1):
        left, top, right, _ = frame = _close_up(sticker, random)
        view = sticker.crop(frame).resize((SIDE, SIDE), Image.Resampling.LANCZOS)
        patches, _ = run_backbone(np.array(Image.alpha_composite(Image.new("RGBA", view.size, "white"), view))[..., :3])
        for name in ("fur", "cloth"):
            cells = (np.array(row[name].split(), int).reshape(-1, 2) - (left, top)) * GRID // (right - left)
            yield from ((patches[:, y, x].copy(), name == "fur") for x, y in cells if 0 <= x < GRID and 0 <= y < GRID)
        if not row["fur"]:
            covered = np.argwhere(np.array(view.getchannel("A").reduce(PATCH))[: 3 * GRID // 4] > 60)
            yield from ((patches[:, y, x].copy(), False) for y, x in random.permutation(covered)[:CLOTH_PATCHES])


def read_examples() -> list[tuple[np.ndarray, bool, int]]:
    random = np.random.default_rng(0)
    with Path(__file__).with_name("fur.csv").open() as table:
        return [(*patch, number) for number, row in enumerate(csv.DictReader(table)) for patch in _patches(row, random)]


if __name__ == "__main__":
    head = EachPatch(fit_probe(read_examples()))
    export_head(head, MODELS / "fur.onnx", {"patches": torch.zeros(1, FEATURES, GRID, GRID)}, ["fur"])
