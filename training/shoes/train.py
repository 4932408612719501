"""Writes vision/models/shoe.onnx, which parts a pair of shoes and finds each one's toe and lining."""

import random

import cv2
import numpy as np
import torch
from PIL import Image, ImageOps
from torch import Tensor
from torch.nn import functional

from common.backbone import run_backbone
from common.device import DEVICE
from common.fit import fit, training_arguments
from common.graphs import export_head
from common.paths import MODELS, WORK
from facts.squares import trim
from facts.stickers import sticker_named
from shoes.labels import Mark, draw_maps, read_marks
from shoes.network import DETAIL_SIDE, MAP_SIDE, SIDE, ShoeHead

# In degrees. Every second view is mirrored too.
TURNS = (0, 0, -25, -35)
BATCH = 8


def _squared(layers: np.ndarray, side: int) -> np.ndarray:
    left, top, width, height = cv2.boundingRect((layers[..., 3] > 0.5).astype(np.uint8))
    spare = max(width, height) - np.array([height, width, max(width, height)])
    square = np.pad(layers[top : top + height, left : left + width], np.stack([spare // 2, spare - spare // 2], 1))
    return np.dstack([cv2.resize(layer, (side, side), interpolation=cv2.INTER_AREA) for layer in cv2.split(square)])


def _on_white(layers: np.ndarray) -> np.ndarray:
    return (255 * (1 + (layers[..., :3] - 1) * layers[..., 3:4])).astype(np.uint8)


def views_of(photo: str, marks: list[Mark]) -> list[tuple[np.ndarray, ...]]:
    """Each view's patch features, its colours, and its outline followed by its maps. Channels come first."""
    sticker = ImageOps.pad(trim(sticker_named(f"home/{photo}")), (400, 400), Image.Resampling.LANCZOS)
    square = np.asarray(sticker, np.float32) / 255
    layers = np.pad(np.dstack([square, draw_maps(marks, square[..., 3] > 0.5)]), [(80, 80), (80, 80), (0, 0)])
    views: list[tuple[np.ndarray, ...]] = []
    for index, turn in enumerate(TURNS):
        turning = cv2.getRotationMatrix2D((len(layers) / 2, len(layers) / 2), turn, 1)
        view = cv2.warpAffine(layers[:, :: (-1) ** index], turning, layers.shape[:2])
        large, detail, maps = (_squared(view, side) for side in (SIDE, DETAIL_SIDE, MAP_SIDE))
        patches = run_backbone(_on_white(large))[0].astype(np.float16)
        views.append((patches, _on_white(detail).transpose(2, 0, 1), maps.transpose(2, 0, 1)[3:]))
    return views


def load_views() -> list[Tensor]:
    path = WORK / "shoes" / "views.pt"
    if not path.exists():
        views = [view for photo, marks in read_marks().items() for view in views_of(photo, marks)]
        path.parent.mkdir(parents=True, exist_ok=True)
        torch.save([torch.from_numpy(np.stack(arrays)) for arrays in zip(*views, strict=True)], path)
    return list(torch.load(path, mmap=True))


def main() -> None:
    minutes = training_arguments(__doc__).parse_args().minutes
    patches, colours, maps = load_views()
    head = ShoeHead()
    is_shoe = functional.adaptive_avg_pool2d(maps[:, 0], patches.shape[2]) > 0.2
    head.fit_projection(patches[::3].permute(0, 2, 3, 1)[is_shoe[::3]].float())
    components = torch.stack([head.project(view.float()) for view in patches])

    def next_loss() -> Tensor:
        chosen, flips = torch.randint(len(maps), (BATCH,)), random.sample((2, 3), random.randrange(3))
        turns = random.randrange(2)
        *inputs, wanted = (
            each[chosen].flip(flips).rot90(turns, (2, 3)).to(DEVICE) for each in (components, colours, maps)
        )
        losses = functional.binary_cross_entropy_with_logits(head.logits(*inputs), wanted[:, 1:], reduction="none")
        return (losses * wanted[:, :1]).mean((0, 2, 3))

    fit(head, next_loss, WORK / "shoes" / "head.pt", minutes, rate=8e-3)
    example = {"patches": patches[:1].float(), "detail": colours[:1].permute(0, 2, 3, 1)}
    export_head(head.cpu(), MODELS / "shoe.onnx", example, ["maps"])


if __name__ == "__main__":
    main()
