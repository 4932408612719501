"""Writes vision/models/skin.json: the shading of an average arm, leg and bust, and of a modelled hand."""

import json

import numpy as np

from common.paths import MODELS
from skin.bust import average_bust, bust_swatch
from skin.hand import draw_hands
from skin.limbs import LIMBS, PLAIN_JOINT, average_limb, bare_limbs, sharpen_joint
from skin.photos import posed_photos


def in_per_cent(values: np.ndarray) -> dict[str, object]:
    height, width, count = values.shape
    channels = np.rint(100 * values).astype(int).reshape(-1, count).T.tolist()
    return {"width": width, "height": height, "channels": channels}


def main() -> None:
    limbs: dict[str, list[np.ndarray]] = {name: [] for name in LIMBS}
    busts: dict[int, np.ndarray] = {}
    for photo in posed_photos():
        if (bust := bust_swatch(photo)) is not None:
            busts[photo.number] = bust
        for name, swatches in limbs.items():
            for side, swatch in enumerate(bare_limbs(photo, name)):
                swatches.insert(0 if (photo.number, side) == PLAIN_JOINT[name] else len(swatches), swatch)

    learned = {name: in_per_cent(np.exp(sharpen_joint(average_limb(found), found))) for name, found in limbs.items()}
    learned["bust"] = in_per_cent(np.exp(average_bust(busts)))
    learned |= {view: in_per_cent(maps) for view, maps in draw_hands().items()}
    (MODELS / "skin.json").write_text(json.dumps(learned, separators=(",", ":")))


if __name__ == "__main__":
    main()
