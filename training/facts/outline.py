"""Outlines the garment in a photo: as the cutout head's teacher did, or else with that head."""

from functools import cache
from pathlib import Path

import numpy as np
import onnxruntime

from common.backbone import PATCH
from common.images import read_rgb
from common.paths import MODELS, PHOTOS, WORK
from cutout.masks import drop_specks, grow, read_mask, write_mask
from cutout.photos import CELL, FOLDER, resize, view_size
from facts.features import backbone

# Half of what the server looks at, which is enough for a sticker of 224 pixels.
PATCH_COUNT = 380


@cache
def _head() -> onnxruntime.InferenceSession:
    return onnxruntime.InferenceSession(MODELS / "cutout.onnx", backbone().session.get_session_options())


def _segment(rgb: np.ndarray) -> np.ndarray:
    width, height = view_size(rgb.shape[1] / rgb.shape[0], PATCH_COUNT)
    patches, _ = backbone()(resize(rgb, (width, height)))
    detail = resize(rgb, (width // PATCH * CELL, height // PATCH * CELL))
    likely = _head().run(["masks"], {"patches": patches[None], "detail": detail[None]})[0][0, 0]
    likely *= grow(drop_specks(likely > likely.max() / 2, 0.2), 2) / likely.max()
    return (resize(likely, (rgb.shape[1], rgb.shape[0])) * 2 - 0.5).clip(0, 1)


def _key_out(rgb: np.ndarray) -> np.ndarray | None:
    """What differs from a shop's plain, pale backdrop. It keeps chains that are too fine for the head."""
    border = np.concatenate([rgb[0], rgb[-1], rgb[:, 0], rgb[:, -1]])
    backdrop = np.median(border, 0)
    unevenness = np.quantile(np.abs(border - backdrop), 0.98)
    if backdrop.min() < 190 or unevenness > 14:
        return None
    return ((np.abs(rgb - backdrop).max(2) - 2 * unevenness - 10) / 12).clip(0, 1)


def outline(photo: Path) -> np.ndarray:
    """Coverage from 0 to 255 at the photo's size."""
    taught = FOLDER / "masks" / f"{photo.stem}.png"
    path = taught if taught.exists() else WORK / "facts" / "masks" / photo.parent.name / taught.name
    if not path.exists():
        rgb = read_rgb(photo)
        keyed = None if photo.is_relative_to(PHOTOS) else _key_out(rgb)
        write_mask(path, _segment(rgb) if keyed is None else keyed)
    return np.rint(read_mask(path) * 255).astype(np.uint8)
