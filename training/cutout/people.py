"""People from the street photos: as a shop's models, as a hand in the picture and as a print."""

from dataclasses import replace
from functools import cache
from random import choice, choices, randint, uniform

import numpy as np

from common.images import read_rgb
from common.masks import bounds, drop_specks, grow, shrink, trace
from common.paint import blend, blur, lit, mean_colour
from common.splits import street_photos
from common.street import LABEL, labelled_as, street_labels
from cutout.compose import any_colour, as_cover, chance, clouds, dyed, isolated, paste, placed
from cutout.hanger_shapes import Hanger, arc
from cutout.labelled import flat_photos, labelled_scene
from cutout.photos import Size
from cutout.rooms import backdrop
from cutout.scene import Scene

BODY = ("skin", "hair", "glasses", "sunglasses", "bracelet", "earrings", "ring", "watch")
# The top and bottom of the picture as shares of the figure's height: whole, to the thighs, to the chest, legs, feet.
FRAMINGS = [
    *[(-0.05, 1.05), (0.12, 1.04)],
    *[(-0.04, 0.62), (-0.04, 0.55), (0.11, 0.62), (0.12, 0.55)],
    *[(0.1, 0.34), (-0.03, 0.36), (0.38, 1.04), (0.36, 0.75), (0.74, 1.05)],
]
# Darker skin loses more of its blue than of its red.
TANNING = np.array([0.9, 1.05, 1.15], np.float32)

_street_photos = cache(street_photos)


def _street() -> tuple[np.ndarray, np.ndarray]:
    photo = choice(_street_photos("train"))
    labels = street_labels(photo.stem)
    return (read_rgb(photo), labels) if labels.any() else _street()


def _smooth(mask: np.ndarray) -> np.ndarray:
    return np.clip(3 * blur(mask.astype(np.float32), 1.5) - 1, 0, 1)


def hand() -> Scene:
    rgb, labels = _street()
    skin = labels == LABEL["skin"]
    skin[: len(skin) // 4] = skin[len(skin) * 3 // 5 :] = False
    arm = drop_specks(skin, 1)
    return isolated(Scene.of(rgb, _smooth(arm))) if arm.sum() > 2000 else hand()


def printed_shirt() -> Scene:
    """A T-shirt with someone's portrait on it, whose skin is cloth and whose clothes are not worn."""
    scene, (rgb, labels) = labelled_scene(choice(flat_photos("T-Shirt", "Longsleeve", "Undershirt"))), _street()
    left, top, right, bottom = bounds(labels > 0)
    ink = rgb[..., [1, 1, 1]] if chance(0.3) else rgb
    portrait = Scene.of(ink, _smooth(labels > 0) if chance(0.5) else 1)
    portrait = portrait.cropped(left, top - 10, right, top + (bottom - top) * choice([0.2, 0.25, 0.5, 1]))
    left, top, right, bottom = bounds(scene.garment)
    chest = ((left + right) / 2 / scene.size[0], (top + bottom) / 2 / scene.size[1])
    portrait = placed(portrait, scene.size, uniform(0.35, 0.6) * (bottom - top) / scene.size[1], chest)
    if chance(0.3):
        portrait.rgb += mean_colour(scene.rgb, 1 - scene.garment) - mean_colour(portrait.rgb, portrait.solid)
    scene.rgb = blend(scene.rgb, portrait.rgb, uniform(0.75, 1) * portrait.solid * shrink(scene.garment > 0.5, 10))
    return scene


def _restyled(scene: Scene, labels: np.ndarray) -> Scene:
    """With darker skin than most in the street photos have, or with a piece in white or the colour of skin."""
    skin = (labels == LABEL["skin"]).astype(np.float32)
    if chance(0.25):
        scene.rgb = blend(scene.rgb, scene.rgb * np.float32(uniform(0.4, 0.8)) ** TANNING, blur(skin, 1))
    worn = labels[scene.garment > 0.9]
    if len(worn) and chance(0.35):
        colour = choice([np.full(3, uniform(225, 245)), mean_colour(scene.rgb, skin), any_colour()])
        return dyed(scene, _smooth(labels == choice(worn)), colour)
    return scene


def _necklace(size: Size, neck: np.ndarray, height: float) -> Scene:
    """A chain or a string of beads around the neck of someone of that height."""
    drawing, length = Hanger(size, neck, np.array([0.1 * height, 0])), uniform(0.5, 1.7)
    along = np.linspace(-1, 1, randint(20, 60))
    string = np.stack([uniform(0.25, 0.38) * np.sin(1.7 * along), length * (1 - np.abs(along) ** uniform(1, 2))], 1)
    drawing.draw(drawing.metal, uniform(0.02, 0.05), string)
    if chance(0.6):
        bead = uniform(0.025, 0.06)
        for beads in (string[::2], string[1::2]):
            drawing.draw(choice([drawing.colour, any_colour()]), 0, *(arc(x, y, bead, bead) for x, y in beads))
    else:
        drawing.draw(any_colour(), 0, arc(0, length + 0.06, uniform(0.04, 0.12), uniform(0.06, 0.14)))
    return drawing.scene


def _locks(rgb: np.ndarray, hair: np.ndarray, height: float) -> Scene:
    """Loose strands that go on from the ends of the hair, which the street labels count as clothes."""
    points = np.argwhere(hair)[:, ::-1]
    ink = np.zeros(hair.shape, np.float32)
    for root in choices(points[-len(points) // 4 :], k=randint(2, 5)):
        wave = uniform(0.1, 0.7) * np.sin(np.arange(14) * uniform(0.3, 0.9) + uniform(0, 6))
        for _ in range(6):
            headings = wave + np.cumsum(np.random.randn(14) * 0.07)
            strand = np.cumsum(np.stack([np.sin(headings), np.cos(headings)], 1), 0) * height * uniform(0.003, 0.008)
            ink += (1 - ink) * 0.7 * trace(ink.shape, root + np.random.randn(2) * 2.5 + strand, 1)
    return Scene.of(lit(mean_colour(rgb, hair), 1 + 0.2 * clouds((hair.shape[1], hair.shape[0]), 150, 20)), ink)


def _adorn(scene: Scene, labels: np.ndarray, crown: float, height: float) -> None:
    neck_row = round(crown + 0.145 * height)
    neck = np.flatnonzero(labels[max(0, neck_row)] == LABEL["skin"]) if neck_row > -10 else np.empty(0)
    if len(neck) and chance(0.25):
        paste(scene, as_cover(_necklace(scene.size, np.array([np.median(neck), neck_row]), height)), 0.15)
    hair = labels == LABEL["hair"]
    if hair[max(0, neck_row) :].any() and chance(0.6):
        paste(scene, as_cover(_locks(scene.rgb, hair, height)))


def model() -> Scene:
    """Someone framed as shops do, mostly before a plain backdrop."""
    rgb, labels = _street()
    left, top, right, bottom = bounds(labels > 0)
    upper, lower = top + (bottom - top) * (np.array(choice(FRAMINGS)) + np.random.uniform(-0.03, 0.03, 2))
    middle, half = (left + right) / 2, (lower - upper) * uniform(0.34, 0.56)
    frame = np.s_[max(0, int(upper)) : int(lower), max(0, int(middle - half)) : int(middle + half)]
    rgb, labels = rgb[frame], labels[frame]
    figure = labels > 0
    clothes = figure & ~labelled_as(labels, *BODY)
    scene = _restyled(replace(Scene.of(rgb, _smooth(clothes)), solid=_smooth(figure), is_worn=True), labels)
    # A necklace's label takes in whatever lies around it.
    unknown = labels == LABEL["necklace"]
    if chance(0.75):
        person, scene = isolated(scene), backdrop(scene.size)
        paste(scene, person, choice([0, 0, 0.2]))
    else:
        unknown |= grow(figure, 2) & ~shrink(figure, 2)
    _adorn(scene, labels, top - frame[0].start, bottom - top)
    return replace(scene, unknown=unknown.astype(np.float32), is_cover_whole=False)
