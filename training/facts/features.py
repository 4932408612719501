"""Runs the backbone on squares and keeps the pooled results on disk."""

from collections.abc import Callable

import numpy as np
import torch
from PIL import Image

from common.backbone import run_backbone
from common.paths import WORK
from facts.pooling import pool, swatch


def features_of(name: str, make_square: Callable[[], Image.Image]) -> tuple[np.ndarray, np.ndarray]:
    """The pooled features and the swatch of the square, which is made only if nothing is cached under `name`."""
    path = WORK / "facts" / "features" / f"{name}.npz"
    if not path.exists():
        square = make_square()
        rgb = np.array(square.convert("RGB"))
        alpha = torch.from_numpy(np.array(square.getchannel("A")))[None] / 255
        patches, summary = (torch.from_numpy(output)[None] for output in run_backbone(rgb))
        path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(
            path,
            pooled=pool(summary, patches, alpha)[0].half().numpy(),
            swatch=(swatch(torch.from_numpy(rgb)[None], alpha)[0] * 255).round().byte().numpy(),
        )
    with np.load(path) as stored:
        return stored["pooled"], stored["swatch"]
