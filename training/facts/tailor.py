"""Makes what few home photos show out of what many do: long coats, denim skirts, closed legs, side-on caps."""

import cv2
import numpy as np
from PIL import Image, ImageOps

from facts.alter import laid_over
from facts.labels import Labels, best
from facts.squares import trim

# In centimetres below the shoulders, on a woman of average height.
DROP = {"hip": 68, "thigh": 84, "knee": 101, "calf": 121, "ankle": 142}
WAIST = 42
# As a share of the width below the waistband: the legs of jeans seldom part higher than this.
RISE = 0.58
# For each kind: the hems that it comes in, and the share of its length that holds collar, waist and cuffs.
_LEGS = ("thigh", "knee", "calf", "ankle")
_COAT = (("hip", "thigh", "knee", "calf"), 0.72)
CUTS = {"dress": (_LEGS, 0.5), "skirt": (_LEGS, 0.2), "coat": _COAT, "trenchCoat": _COAT, "puffer": _COAT}


def other_hems(labels: Labels) -> list[str]:
    hems, _ = CUTS.get(best(labels, "kind"), ((), 0))
    return [hem for hem in hems if hem not in labels["hem"]] if best(labels, "hem") in hems else []


def _let_down(pixels: np.ndarray, kept: int, height: int) -> Image.Image:
    """Stretches all but the first `kept` rows."""
    return Image.fromarray(np.concatenate([pixels[:kept], cv2.resize(pixels[kept:], (pixels.shape[1], height - kept))]))


def rehem(sticker: Image.Image, labels: Labels, hem: str) -> Image.Image:
    kind = best(labels, "kind")
    start = WAIST if kind == "skirt" else 0
    drop = np.mean([DROP[each] for each in labels["hem"] if each in DROP])
    pixels = np.array(trim(sticker))
    height = round(len(pixels) * (DROP[hem] - start) / (drop - start))
    if height <= len(pixels):
        return Image.fromarray(pixels[:height])
    return _let_down(pixels, round(CUTS[kind][1] * len(pixels)), height)


def cut_off_bodice(sticker: Image.Image) -> Image.Image:
    """A dress's prints and flounces on a skirt."""
    pixels = np.array(trim(sticker))
    return Image.fromarray(pixels[len(pixels) * WAIST // DROP["knee"] :])


def cut_into_skirt(sticker: Image.Image) -> Image.Image:
    """Jeans without their legs, and lengthened: pockets, a fly and denim alone must not mean shorts."""
    pixels = np.array(trim(sticker))
    waist = np.count_nonzero(pixels[len(pixels) // 10, :, 3])
    rise = round(min(RISE * waist, len(pixels) / 4))
    kept = rise * 2 // 3
    return _let_down(pixels[:rise], kept, kept + rise)


def close_legs(sticker: Image.Image) -> Image.Image:
    """Shorts or trousers whose legs touch, as on a hanger: an outline without a gap must not mean a skirt."""
    pixels = np.array(trim(sticker))
    closed = np.zeros_like(pixels)
    for row, cloth in zip(closed, (row[row[:, 3] > 127] for row in pixels), strict=True):
        row[(len(row) - len(cloth)) // 2 :][: len(cloth)] = cloth
    return Image.fromarray(closed)


def swing_peak(sticker: Image.Image) -> Image.Image:
    """A cap that was seen from above, with its peak out to one side."""
    swung = trim(sticker).rotate(55, Image.Resampling.BILINEAR, expand=True)
    return swung.resize((swung.width, swung.height * 3 // 4))


def _toe_on(shoe: Image.Image, random: np.random.Generator) -> Image.Image:
    """Swings a toe that points to the left round toward the camera."""
    narrowing, drop = random.uniform(0.5, 0.75), random.uniform(0.1, 0.4)
    size = round(narrowing * shoe.width), round(shoe.height + drop * shoe.width)
    slant = (1 / narrowing, 0, 0, drop / narrowing, 1, -drop * shoe.width)
    swung = shoe.transform(size, Image.Transform.AFFINE, slant, Image.Resampling.BICUBIC)
    return trim(swung.rotate(random.uniform(5, 30), Image.Resampling.BICUBIC, expand=True))


def pair_up(is_toe_on: bool, sticker: Image.Image, random: np.random.Generator) -> Image.Image:
    """Shops show one shoe from the side. At home there are two, side by side or one behind the other."""
    near = _toe_on(trim(sticker), random) if is_toe_on else trim(sticker)
    far = ImageOps.mirror(near) if is_toe_on and random.random() < 0.7 else near
    apart = random.uniform((0.6, 0), (1, 0.12)) if is_toe_on else random.uniform((-0.3, 0.15), (0.05, 0.45))
    room = (-near.width, -near.height, 2 * near.width, near.height)
    behind = far.crop(tuple(room + np.tile(apart * near.width * (-1, 1), 2).round()))
    return laid_over(behind, near.crop(room), 0.7)
