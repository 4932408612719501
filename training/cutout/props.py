"""Random things to compose scenes from: garments, accessories and their studio shots."""

from collections.abc import Callable
from dataclasses import replace
from random import choice, randint, uniform

import cv2
import numpy as np
from PIL import Image

from common.masks import bounds, trace
from common.paint import lit, mean_colour, quick_blur
from cutout.compose import any_colour, as_clutter, chance, clouds, isolated, mirrored, paste, placed, redyed
from cutout.labelled import flat_photos, labelled_scene, product_photos
from cutout.photos import Size, resize
from cutout.rooms import backdrop, texture
from cutout.scene import Scene
from facts.drawn import draw_accessory

ACCESSORIES = ["necklace"] * 4 + ["glasses"] * 3 + ["belt"] * 2 + ["scarf", "tie", "watch", "gloves"]


def garment(*kinds: str) -> Scene:
    scene = labelled_scene(choice(flat_photos(*kinds)))
    if scene.unknown.mean() > 0.002:
        return garment(*kinds)
    return isolated(redyed(scene) if chance(0.3) else scene)


def _with_strap(piece: Scene, fill: float, width: float) -> Scene:
    """A loop of leather or chain above the piece, with the background showing through it."""
    piece = placed(piece, (400, 520), fill, (0.5, 0.68))
    left, top, right, bottom = bounds(piece.solid)
    angles = np.linspace(0, np.pi, 70)
    foot, reach = (top + bottom) / 2, (right - left) * uniform(0.2, 0.42)
    across = reach * np.cos(angles) + max(0, uniform(60, 150) - 2 * reach) * np.sin(2 * angles)
    path = np.stack([200 + across, foot - (foot - top * uniform(0.05, 0.7)) * np.sin(angles)], 1)
    loop = trace(piece.solid.shape, path, width)
    paint = lit(any_colour() * 0.8, 1 + choice([0.05, 0.4]) * clouds(piece.size, 100, 130))
    strap = Scene.of(paint, loop)
    paste(strap, piece)
    return strap


def camisole() -> Scene:
    """The lower part of any garment, hung from two thin straps. The teacher loses most real ones."""
    piece = placed(garment(), (400, 520), 0.92)
    left, top, right, bottom = bounds(piece.solid)
    middle, half, edge = (
        (left + right) / 2,
        (right - left) * uniform(0.13, 0.22),
        top + (bottom - top) * uniform(0.15, 0.3),
    )
    dip = edge + uniform(0, 60)
    neckline = [(0, edge + 260), (middle - 1.7 * half, edge + 45), (middle - half, edge), (middle, dip)]
    neckline += [(2 * middle - x, y) for x, y in reversed(neckline)]
    body = piece.solid * trace(piece.solid.shape, [*neckline, (400, 520), (0, 520)])
    ink, width = np.zeros_like(body), uniform(2.5, 7)
    for x in (middle - half, middle + half):
        tip = (x + uniform(-18, 18), top + uniform(0, 15))
        strap = [
            (x, edge + 10),
            (x + uniform(-7, 7), (top + edge) / 2),
            tip,
            (x + choice([0, uniform(-20, 20)]), edge + 30),
        ]
        ink = np.maximum(ink, trace(ink.shape, strap, width))
    straps = Scene.of(lit(mean_colour(piece.rgb, body), 1 + 0.08 * clouds(piece.size, 80, 60)), ink)
    paste(straps, Scene.of(piece.rgb, body))
    return straps


def product() -> Scene:
    if chance(0.3):
        return garment()
    if chance(0.55):
        piece = mirrored(isolated(labelled_scene(choice(product_photos()))))
        piece = redyed(piece) if chance(0.4) else piece
        return _with_strap(piece, uniform(0.5, 0.62), uniform(3, 13)) if chance(0.25) else piece
    cloth = Image.fromarray(resize(texture((400, 400), is_cloth=True), (200, 200)).astype(np.uint8))
    rgba = np.array(draw_accessory(choice(ACCESSORIES), cloth, np.random.default_rng(randint(0, 2**31))))
    return Scene.of(rgba[..., :3], rgba[..., 3] / 255)


def pendant() -> Scene:
    """Anything small on a chain about a pixel thick, which often leaves the picture."""
    necklace = _with_strap(product(), uniform(0.08, 0.22), uniform(1, 3))
    return necklace.cropped(0, choice([0, 220]), *necklace.size)


def _reflection(piece: Scene) -> Scene:
    """In a glossy table."""
    bottom = bounds(piece.solid)[3]
    matrix = np.array([[1.0, 0, 0], [0, -1, 2 * bottom - 2]])
    image = as_clutter(piece.changed(lambda layer: cv2.warpAffine(layer, matrix, piece.size)))
    below = np.arange(piece.size[1], dtype=np.float32)[:, None] - bottom
    return replace(image, solid=image.solid * uniform(0.15, 0.5) * np.clip(1 - below / uniform(30, 120), 0, 1))


def studio(size: Size, pick: Callable[[], Scene] = product) -> Scene:
    scene = backdrop(size)
    piece = placed(pick(), size, uniform(0.65, 0.98), tilt=uniform(-30, 30) if chance(0.2) else 0)
    if chance(0.35):
        left, _, right, bottom = bounds(piece.solid)
        pool = trace(piece.solid.shape, [(left + 15, bottom - 6), (right - 15, bottom - 6)], uniform(6, 25))
        scene.rgb = lit(scene.rgb, 1 - uniform(0.2, 0.7) * quick_blur(pool, uniform(2, 8)))
    elif chance(0.15):
        paste(scene, _reflection(piece))
    paste(scene, piece, choice([0, 0, uniform(0.1, 0.4)]))
    return scene


def collar_shot(size: Size) -> Scene:
    """A shop's close-up, in which the garment runs off three sides of the picture."""
    scene, fill = backdrop(size), uniform(1.7, 3.2)
    piece = garment("Shirt", "Polo", "Blazer", "Outwear", "Hoodie")
    paste(scene, placed(piece, size, fill, (uniform(0.3, 0.7), fill * uniform(0.4, 0.5))))
    return scene
