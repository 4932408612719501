"""Random things to compose scenes from: garments, accessories, people, hands and backgrounds."""

from collections.abc import Callable
from dataclasses import replace
from random import choice, randint, uniform

import numpy as np
from PIL import Image

from common.images import read_rgb
from common.splits import street_photos
from cutout.compose import any_colour, blur, chance, clouds, isolated, mean_colour, mirrored, mix, paste, placed, redyed
from cutout.labelled import flat_photos, is_usable, labelled_scene
from cutout.masks import bounds, drop_specks, grow, shrink, trace
from cutout.photos import Size, resize, shop_photos
from cutout.rooms import backdrop, texture
from cutout.scene import Scene
from facts.drawn import draw_accessory
from person.labels import LABEL, read_labels

ACCESSORIES = ["necklace"] * 4 + ["glasses"] * 3 + ["belt"] * 2 + ["scarf", "tie", "watch", "gloves"]
BODY = ("skin", "hair", "glasses", "sunglasses", "bracelet", "earrings", "ring", "watch")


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
    paint = (1 + choice([0.05, 0.4]) * clouds(piece.size, 100, 130))[..., None] * any_colour() * 0.8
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
    straps = Scene.of((1 + 0.08 * clouds(piece.size, 80, 60))[..., None] * mean_colour(piece.rgb, body), ink)
    paste(straps, Scene.of(piece.rgb, body))
    return straps


def product() -> Scene:
    if chance(0.3):
        return garment()
    if chance(0.55):
        piece = mirrored(isolated(labelled_scene(choice([path for path in shop_photos() if is_usable(path)]))))
        piece = redyed(piece) if chance(0.4) else piece
        return _with_strap(piece, uniform(0.5, 0.62), uniform(3, 13)) if chance(0.25) else piece
    cloth = Image.fromarray(resize(texture((400, 400), is_cloth=True), (200, 200)).astype(np.uint8))
    rgba = np.array(draw_accessory(choice(ACCESSORIES), cloth, np.random.default_rng(randint(0, 2**31))))
    return Scene.of(rgba[..., :3], rgba[..., 3] / 255)


def pendant() -> Scene:
    """Anything small on a chain about a pixel thick, which often leaves the picture."""
    necklace = _with_strap(product(), uniform(0.08, 0.22), uniform(1, 3))
    return necklace.cropped(0, choice([0, 220]), *necklace.size)


def _street() -> tuple[np.ndarray, np.ndarray]:
    photo = choice(street_photos("train"))
    labels = read_labels(photo)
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
    ink = mix(rgb.astype(np.float32), rgb.mean(2, keepdims=True), np.full(labels.shape, choice([0, 0, 1]), np.float32))
    portrait = Scene.of(ink, _smooth(labels > 0) if chance(0.5) else 1)
    portrait = portrait.cropped(left, top - 10, right, top + (bottom - top) * choice([0.2, 0.25, 0.5, 1]))
    left, top, right, bottom = bounds(scene.garment)
    chest = ((left + right) / 2 / scene.size[0], (top + bottom) / 2 / scene.size[1])
    portrait = placed(portrait, scene.size, uniform(0.35, 0.6) * (bottom - top) / scene.size[1], chest)
    if chance(0.3):
        portrait.rgb += mean_colour(scene.rgb, 1 - scene.garment) - mean_colour(portrait.rgb, portrait.solid)
    scene.rgb = mix(scene.rgb, portrait.rgb, uniform(0.75, 1) * portrait.solid * shrink(scene.garment > 0.5, 10))
    return scene


def model() -> Scene:
    """Someone framed as shops do: whole, from the chin to the thighs or the chest, or from the waist down."""
    rgb, labels = _street()
    figure = labels > 0
    clothes = figure & ~np.isin(labels, [LABEL[name] for name in BODY])
    scene = replace(Scene.of(rgb, _smooth(clothes)), solid=_smooth(figure), is_worn=True)
    if chance(0.75):
        person, scene = isolated(scene), backdrop(scene.size)
        paste(scene, person, choice([0, 0, 0.2]))
    else:
        scene.unknown = (grow(figure, 2) & ~shrink(figure, 2)).astype(np.float32)
    left, top, right, bottom = bounds(figure)
    framing = choice(
        [(-0.05, 1.05), (-0.04, 0.62), (0.11, 0.62), (0.12, 0.55), (0.12, 1.04), (0.38, 1.04), (0.1, 0.34)]
    )
    upper, lower = top + (bottom - top) * (np.array(framing) + np.random.uniform(-0.03, 0.03, 2))
    half = (lower - upper) * uniform(0.3, 0.5)
    return mirrored(scene.cropped((left + right) / 2 - half, upper, (left + right) / 2 + half, lower))


def studio(size: Size, pick: Callable[[], Scene] = product) -> Scene:
    scene = backdrop(size)
    piece = placed(pick(), size, uniform(0.65, 0.98), tilt=uniform(-30, 30) if chance(0.2) else 0)
    if chance(0.35):
        left, _, right, bottom = bounds(piece.solid)
        pool = trace(piece.solid.shape, [(left + 15, bottom - 6), (right - 15, bottom - 6)], uniform(6, 25))
        scene.rgb *= 1 - uniform(0.2, 0.7) * blur(pool, uniform(2, 8))[..., None]
    paste(scene, piece, choice([0, 0, uniform(0.1, 0.4)]))
    return scene


def collar_shot(size: Size) -> Scene:
    """A shop's close-up, in which the garment runs off three sides of the picture."""
    scene, fill = backdrop(size), uniform(1.7, 3.2)
    piece = garment("Shirt", "Polo", "Blazer", "Outwear", "Hoodie")
    paste(scene, placed(piece, size, fill, (uniform(0.3, 0.7), fill * uniform(0.4, 0.5))))
    return scene
