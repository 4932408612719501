"""Runs the backbone on stickers and keeps the pooled results on disk."""

from collections.abc import Callable
from functools import cache
from pathlib import Path

import numpy as np
import torch
from PIL import Image, ImageOps

from common.backbone import Backbone
from common.paths import WORK
from facts.pooling import SIDE, pool, swatch

# The same as in vision/src/garment/readSticker.ts.
MARGIN = 7

backbone = cache(Backbone)


def trim(sticker: Image.Image) -> Image.Image:
    return sticker.crop(sticker.getchannel("A").point(lambda alpha: 255 * (alpha > 127)).getbbox())


def square(sticker: Image.Image) -> Image.Image:
    inner = SIDE - 2 * MARGIN
    return ImageOps.expand(ImageOps.pad(trim(sticker), (inner, inner), Image.Resampling.LANCZOS), MARGIN)


def cache_path(name: str) -> Path:
    return WORK / "facts" / "features" / f"{name}.npz"


def features_of(name: str, make_sticker: Callable[[], Image.Image]) -> tuple[np.ndarray, np.ndarray]:
    """The pooled features and the swatch of the sticker, which is made only if nothing is cached under `name`."""
    path = cache_path(name)
    if not path.exists():
        squared = square(make_sticker())
        rgb = np.array(Image.alpha_composite(Image.new("RGBA", squared.size, "white"), squared).convert("RGB"))
        alpha = torch.from_numpy(np.array(squared.getchannel("A")))[None] / 255
        patches, summary = (torch.from_numpy(output)[None] for output in backbone()(rgb))
        path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(
            path,
            pooled=pool(summary, patches, alpha)[0].half().numpy(),
            swatch=(swatch(torch.from_numpy(rgb)[None], alpha)[0] * 255).round().byte().numpy(),
        )
    with np.load(path) as stored:
        return stored["pooled"], stored["swatch"]
