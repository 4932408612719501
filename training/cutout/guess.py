"""A first idea of where the garment is in a photo, from the head that is served now."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from common.backbone import Backbone
from common.paths import MODELS
from cutout.photos import CELL, read_small, resize, to_view

_backbone = cache(Backbone)


@cache
def _head() -> onnxruntime.InferenceSession:
    return onnxruntime.InferenceSession(MODELS / "cutout.onnx", _backbone().session.get_session_options())


def guess(photo: Path) -> np.ndarray:
    """How likely each pixel is to be garment and to be cover, shaped (height, width, 2)."""
    rgb = read_small(photo)
    patches, _ = _backbone()(to_view(rgb))
    detail = resize(rgb, (patches.shape[2] * CELL, patches.shape[1] * CELL))
    masks, _ = _head().run(None, {"patches": patches[None], "detail": detail[None]})
    return cv2.resize(np.dstack(masks[0]), rgb.shape[1::-1])
