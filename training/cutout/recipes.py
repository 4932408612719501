"""The kinds of example that the head learns from, real and composed, and how often each is made."""

from collections import Counter
from collections.abc import Callable
from functools import cache
from pathlib import Path
from random import choice, choices, uniform

import numpy as np

from anatomy.labels import Label, read_labels
from common.examples import Example
from common.masks import bounds, grow
from cutout import people, props
from cutout.alterations import with_slits, with_stamp, with_trims
from cutout.camera import CLOSE_UP_GRIDS, COARSE_GRIDS, USUAL_GRIDS, photographed, to_example
from cutout.compose import as_clutter, as_cover, chance, paste, placed, redyed
from cutout.hangers import any_top, on_clips, on_dummy, on_hanger, with_drawstring
from cutout.labelled import flat_photos, is_hung, is_marked, is_usable, labelled_scene, product_photos
from cutout.pages import shop_page
from cutout.photos import home_photos
from cutout.rooms import emptiness, room_around
from cutout.scene import Scene

SIZES = [(384, 512), (384, 512), (384, 512), (520, 370), (440, 440), (310, 600)]
SLEEVED = ("Longsleeve", "Shirt", "Outwear", "Blazer", "Hoodie", "Dress")
TRIMMED = (*SLEEVED, "T-Shirt", "Polo", "Pants", "Shorts")


@cache
def _weighted_photos(on_hangers: bool) -> tuple[list[Path], list[float]]:
    """A few people took most of the photos, so theirs count less. One that fooled a head or the teacher counts more."""
    photos = [photo for photo in home_photos() if is_usable(photo.path) and is_hung(photo.path) == on_hangers]
    taken = Counter(photo.contributor for photo in photos)
    return [photo.path for photo in photos], [
        (1 + is_marked(photo.path, "checked", "guessed") + is_marked(photo.path, "cloth", "room", "hanger"))
        / taken[photo.contributor] ** 0.35
        for photo in photos
    ]


def _reframed(scene: Scene) -> Scene:
    return scene.cropped(*np.add(bounds(scene.garment), np.random.uniform(-8, 100, 4) * [-1, -1, 1, 1]))


def _real(on_hangers: bool) -> Scene:
    scene = labelled_scene(choices(*_weighted_photos(on_hangers))[0])
    return redyed(scene) if chance(0.15) else scene


@cache
def _labels_with(point: str) -> list[Label]:
    flat = set(flat_photos())
    return [label for label in read_labels("train") if label.photo_path in flat and point in label.points]


def _top() -> Label:
    return choice(_labels_with("neck.left"))


def _bottom() -> Label:
    return choice(_labels_with("waist.left"))


def _at_edge() -> tuple[float, float]:
    across, along = choice([uniform(-0.2, -0.05), uniform(1.05, 1.2)]), uniform(0, 1)
    return (across, along) if chance(0.6) else (along, across)


def _in_room(piece: Scene, is_cluttered: bool = False) -> Scene:
    size = choice(SIZES)
    fill = uniform(0.6, 0.85) if is_cluttered else uniform(0.7, 1.1)
    piece = placed(piece, size, fill, (uniform(0.45, 0.55), uniform(0.47, 0.55)))
    scene = room_around(piece)
    if is_cluttered and chance(0.7):
        paste(scene, as_clutter(placed(props.garment(), size, uniform(0.5, 0.8), _at_edge(), uniform(-40, 40))), 0.3)
    paste(scene, piece, uniform(0.15, 0.9))
    if is_cluttered and chance(0.5):
        x, y = choice([(uniform(0.2, 0.8), 0.1), (uniform(0.2, 0.8), 0.9), (0.1, uniform(0.2, 0.8))])
        inward = float(np.degrees(np.arctan2(0.5 - x, 0.5 - y)))
        paste(scene, as_cover(placed(people.hand(), size, uniform(0.3, 0.42), (x, y), inward)), 0.3)
    return scene


def _flat(*kinds: str) -> Scene:
    return labelled_scene(choice(flat_photos(*kinds)))


def _moved() -> Scene:
    scene = _in_room(with_slits(props.garment(*SLEEVED)) if chance(0.3) else props.garment())
    return with_trims(scene) if chance(0.25) else scene


def _as_shop(scene: Scene) -> Example:
    return to_example(scene, USUAL_GRIDS if chance(0.6) else COARSE_GRIDS)


def _at_home(scene: Scene) -> Example:
    return _as_shop(photographed(scene) if chance(0.85) else scene)


def _close_up(scene: Scene) -> Example:
    """Around where the hanger meets the cloth or, failing that, around the neck."""
    left, top, right, bottom = bounds(scene.garment)
    length = max(right - left, bottom - top)
    contact = (scene.cover > 0.5) & grow(scene.garment > 0.5, 8)
    middle, reach = (left + right) / 2, (right - left) * uniform(0.1, 0.3)
    box = bounds(contact) if contact.any() else (middle - reach, top, middle + reach, top + 0.06 * length)
    margins = length * uniform(0.08, 0.16) * np.random.uniform(0.7, 1.3, 4) * [-1, -1, 1, 1]
    return to_example(photographed(scene.cropped(*(box + margins))), CLOSE_UP_GRIDS)


def _near_or_far(scene: Scene) -> Example:
    return _close_up(scene) if chance(0.5) else _at_home(_reframed(scene))


def _page_close_up() -> Scene:
    page = shop_page()
    scene, (left, top, right, bottom) = page.scene(), page.boxes[0]
    box = np.add(bounds(scene.garment[top:bottom, left:right]), [left, top, left, top])
    return scene.cropped(*(box + max(100, *(box[2:] - box[:2])) * uniform(0.08, 0.2) * np.array([-1, -1, 1, 1])))


# Each kind's share of the examples in percent, and how it is made.
RECIPES: dict[str, tuple[float, Callable[[], Example]]] = {
    "real": (20, lambda: _at_home(_reframed(_real(on_hangers=False)))),
    "real hanger": (13, lambda: _near_or_far(_real(on_hangers=True))),
    "drawn hanger": (21, lambda: _near_or_far(on_hanger(_top()))),
    "drawn clips": (3, lambda: _near_or_far(on_clips(_bottom()))),
    "dummy": (1, lambda: _at_home(on_dummy(_top()))),
    "bare neck": (2, lambda: _close_up(with_trims(_flat(*TRIMMED)) if chance(0.3) else _flat())),
    "recut neck": (2, lambda: _near_or_far(any_top(_top()).scene)),
    "cord": (1, lambda: _near_or_far(with_drawstring(choice([_top, _bottom])()))),
    "clutter": (4, lambda: _at_home(_in_room(choice([props.garment, props.product])(), chance(0.6)))),
    "moved": (7, lambda: _at_home(_moved())),
    "shoes": (3, lambda: _at_home(_in_room(props.garment("Shoes")))),
    "trim": (2, lambda: _at_home(with_trims(_flat(*TRIMMED)))),
    "stamp": (1, lambda: choice([_close_up, _as_shop])(with_stamp(_flat(*TRIMMED)))),
    "camisole": (1.5, lambda: _at_home(_in_room(props.camisole()))),
    "print": (1, lambda: _at_home(people.printed_shirt())),
    "empty room": (0.5, lambda: _as_shop(emptiness(choice(SIZES)))),
    # The shops' own cutouts have no background, so they are only pasted.
    "shop": (1, lambda: _as_shop(labelled_scene(choice([each for each in product_photos() if each.suffix != ".png"])))),
    "studio": (3.5, lambda: _as_shop(props.studio(choice(SIZES)))),
    "pendant": (0.5, lambda: _as_shop(props.studio(choice(SIZES), props.pendant))),
    "collar": (1, lambda: _as_shop(props.collar_shot(choice(SIZES)))),
    "worn": (8, lambda: _as_shop(people.model())),
    "page": (2, lambda: to_example(shop_page().scene(), USUAL_GRIDS)),
    "page close-up": (1, lambda: _as_shop(_page_close_up())),
}


def make_example(_: np.random.Generator) -> Example:
    shares, recipes = zip(*RECIPES.values(), strict=True)
    return choices(recipes, shares)[0]()
