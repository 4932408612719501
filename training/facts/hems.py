"""Lets hems down and takes them up, because few home photos show a long coat or a maxi dress."""

import cv2
import numpy as np
from PIL import Image

from facts.labels import Labels, best
from facts.squares import trim

# In centimetres below the shoulders, on a woman of average height.
DROP = {"thigh": 84, "knee": 101, "calf": 121, "ankle": 142}
WAIST = 42
# For each kind: the hems that it comes in, and the share of its length that holds collar, waist and cuffs.
_COAT = (("thigh", "knee", "calf"), 0.72)
CUTS = {"dress": (tuple(DROP), 0.5), "skirt": (tuple(DROP), 0.2), "coat": _COAT, "trenchCoat": _COAT, "puffer": _COAT}


def other_hems(labels: Labels) -> list[str]:
    hems, _ = CUTS.get(best(labels, "kind"), ((), 0))
    return [hem for hem in hems if hem not in labels["hem"]] if best(labels, "hem") in hems else []


def rehem(sticker: Image.Image, labels: Labels, hem: str) -> Image.Image:
    kind = best(labels, "kind")
    start = WAIST if kind == "skirt" else 0
    drop = np.mean([DROP[each] for each in labels["hem"] if each in DROP])
    pixels = np.array(trim(sticker))
    height = round(len(pixels) * (DROP[hem] - start) / (drop - start))
    if height <= len(pixels):
        return Image.fromarray(pixels[:height])
    kept = round(CUTS[kind][1] * len(pixels))
    return Image.fromarray(np.concatenate([pixels[:kept], cv2.resize(pixels[kept:], (pixels.shape[1], height - kept))]))
