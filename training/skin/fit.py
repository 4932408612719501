"""Writes vision/models/skin.json: the shading of a bare arm, leg and hand, each averaged over many people."""

import json

import numpy as np

from common.paths import MODELS
from skin.align import average, blur
from skin.hand import AT_EASE, AT_EASE_FRAME, TYPICAL, hand_swatch
from skin.limbs import LIMBS, PLAIN_JOINT, average_limb, bare_limbs, sharpen_joint
from skin.photos import posed_photos

# By row: gives back the crispness that averaging takes from fingers, and smooths the wrist, where old cuffs left lines.
SHARPENING = np.interp(np.arange(AT_EASE_FRAME.size[1]), [34, 50], [-1, 1.6])[:, None, None]


def in_per_cent(values: np.ndarray) -> dict[str, object]:
    height, width, count = values.shape
    channels = np.rint(100 * values).astype(int).reshape(-1, count).T.tolist()
    return {"width": width, "height": height, "channels": channels}


def main() -> None:
    limbs: dict[str, list[np.ndarray]] = {name: [] for name in LIMBS}
    hands = {}
    for photo in posed_photos():
        for name, swatches in limbs.items():
            for side, swatch in enumerate(bare_limbs(photo, name)):
                swatches.insert(0 if (photo.number, side) == PLAIN_JOINT[name] else len(swatches), swatch)
        if photo.number in AT_EASE:
            hands[photo.number] = hand_swatch(photo, "right", AT_EASE_FRAME)

    learned = {name: in_per_cent(np.exp(sharpen_joint(average_limb(found), found))) for name, found in limbs.items()}
    for view, typical in TYPICAL.items():
        others = [swatch for number, swatch in hands.items() if number != typical]
        hand = average([hands[typical], *others])
        shade = hand[..., :3] + SHARPENING * (hand[..., :3] - blur(hand[..., :3], 2)).clip(-0.12, 0.06)
        learned[view] = in_per_cent(np.dstack([np.exp(shade), hand[..., 3]]))
    (MODELS / "skin.json").write_text(json.dumps(learned, separators=(",", ":")))


if __name__ == "__main__":
    main()
