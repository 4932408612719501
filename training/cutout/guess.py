"""A first idea of where the garment is in a photo, from the head that is served now."""

from pathlib import Path

import cv2
import numpy as np

from common.backbone import CELL, run_backbone
from common.paths import MODELS
from common.runtime import session_of
from cutout.photos import read_small, resize, to_view


def guess(photo: Path) -> np.ndarray:
    """How likely each pixel is to be garment and to be cover, shaped (height, width, 2)."""
    rgb = read_small(photo)
    patches, _ = run_backbone(to_view(rgb))
    detail = resize(rgb, (patches.shape[2] * CELL, patches.shape[1] * CELL))
    masks, _ = session_of(MODELS / "cutout.onnx").run(None, {"patches": patches[None], "detail": detail[None]})
    return cv2.resize(np.dstack(masks[0]), rgb.shape[1::-1])
