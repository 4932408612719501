"""Other colours and prints for what someone wears, so that the head goes by shape, seams and shading."""

import cv2
import numpy as np
from numpy.random import Generator

from common.paint import blend, blur, lit, mean_colour
from person.labels import BAG, BODY_SKIN, BOTTOM, DRESS, GARMENT, HAIR, NECKWEAR, OUTER, SHOES, SKIN, SKIRT, TOP, surely
from person.scene import Scene, bounds_of, random_fabric

# In pixels: a smaller piece is left as it is.
LEAST_AREA = 200
# In levels: added to a cloth's lightness before its shading is read, since black cloth shows mostly noise.
SHADING_FLOOR = 45


def random_dye(rng: Generator) -> np.ndarray:
    lightness = rng.choice([rng.uniform(14, 45), rng.uniform(45, 200), rng.uniform(200, 240)])
    return lightness * (1 - rng.choice([0.1, 0.45, 0.85]) * rng.random(3))


def dye(rgb: np.ndarray, piece: np.ndarray, cloth: np.ndarray, relief: float = 1) -> None:
    """Gives a piece one colour or a print of the photo's size, in place. `relief` is how much of its shading stays."""
    if np.count_nonzero(piece) < LEAST_AREA:
        return
    left, top, width, height = bounds_of(piece)
    window = np.s_[max(0, top - 2) : top + height + 2, max(0, left - 2) : left + width + 2]
    inside, lightness = piece[window], cv2.cvtColor(rgb[window], cv2.COLOR_RGB2GRAY).clip(0) + SHADING_FLOOR
    usual, spread = (float(each[0, 0]) for each in cv2.meanStdDev(lightness, mask=inside.view(np.uint8)))
    # Labels stray by a pixel or two, so along the edge the lightness says what belongs to the piece.
    near = blur(inside, 1.2)
    alpha = near + near * (1 - near) * (1.6 - abs(lightness - usual) / (spread + 14)).clip(-1, 1) * 2.5
    light = 1 + relief * np.tanh(lightness / usual - 1)
    rgb[window] = blend(rgb[window], lit(cloth if cloth.ndim == 1 else cloth[window], light), alpha.clip(0, 1))


def dye_pieces(scene: Scene, rng: Generator) -> Scene:
    """At times in the colour of the wearer's own skin or hair."""
    rgb, (height, width) = scene.rgb.copy(), scene.labels.shape
    for part in (TOP, OUTER, BOTTOM, DRESS, SHOES, NECKWEAR, BAG):
        if rng.random() < 0.4 or not (piece := surely(scene.labels, part)).any():
            continue
        if (draw := rng.random()) < 0.3:
            dye(rgb, piece, random_fabric(height, width, rng), rng.uniform(0.4, 0.9))
        elif draw < 0.5:
            own = mean_colour(rgb, surely(scene.labels, SKIN if draw < 0.42 else HAIR))
            dye(rgb, piece, (own + 8) * rng.uniform(0.85, 1.15) * rng.uniform(0.95, 1.05, 3), rng.uniform(0.5, 1))
        else:
            dye(rgb, piece, random_dye(rng), rng.uniform(0.5, 1.1))
    return Scene(rgb, scene.labels)


def dye_alike(scene: Scene, rng: Generator) -> Scene:
    """The whole outfit in nearly one colour, mostly black. A top and a skirt then pass for a dress."""
    rgb, labels = scene.rgb.copy(), scene.labels
    colour = rng.uniform(16, 48) * rng.uniform(0.88, 1.12, 3) if rng.random() < 0.65 else random_dye(rng)
    for part in (TOP, OUTER, BOTTOM, DRESS, NECKWEAR, SHOES, BAG)[: rng.integers(4, 8)]:
        shade = colour * rng.uniform(0.95, 1.05, 3) + rng.uniform(-6, 6)
        dye(rgb, surely(labels, part), shade, rng.uniform(0.7, 1.1) * (1.6 - colour.mean() / 255))
    if (labels & SKIRT).any():
        labels = labels | DRESS * (labels & (TOP | SKIRT) > 0)
    return Scene(rgb, labels)


def dye_hair(scene: Scene, rng: Generator) -> Scene:
    rgb = scene.rgb.copy()
    grey = np.full(3, rng.choice([rng.uniform(15, 40), rng.uniform(120, 210)]))
    dye(rgb, scene.labels == HAIR, grey if rng.random() < 0.65 else random_dye(rng))
    return Scene(rgb, scene.labels)


def add_tights(scene: Scene, rng: Generator) -> Scene:
    legs = scene.labels == BODY_SKIN
    legs[: scene.figure.top + scene.figure.height // 2] = False
    if np.count_nonzero(legs) < 20 * LEAST_AREA:
        return scene
    rgb = scene.rgb.copy()
    dye(rgb, legs, np.sort(random_dye(rng)), rng.uniform(0.6, 1.1))
    return Scene(cv2.addWeighted(rgb, 0.9, scene.rgb, 0.1, 0), np.where(legs, BOTTOM, scene.labels))


def print_picture(scene: Scene, other: Scene, rng: Generator) -> Scene:
    """Prints someone else's head and shoulders on the chest: not every face is skin."""
    cloth = surely(scene.labels, GARMENT & ~(OUTER | BOTTOM))
    left, top, width, height = bounds_of(cloth)
    if (side := int(min(width, height) * rng.uniform(0.35, 0.55))) < 30:
        return scene
    x, y = left + (width - side) // 2, top + int(0.3 * min(width, height))
    window, rgb, face = np.s_[y : y + side, x : x + side], scene.rgb.copy(), other.figure
    picture = other.rgb[face.top : face.top + face.width, face.left : face.left + face.width]
    picture = cv2.resize(picture, (side, side), interpolation=cv2.INTER_AREA)
    rgb[window] = blend(rgb[window], picture, cloth[window] * rng.uniform(0.7, 1))
    return Scene(rgb, scene.labels)
