"""Step 2: caches the examples to train on, real and composed. It can be stopped and started again."""

import random
import zlib
from collections.abc import Callable
from dataclasses import replace
from functools import cache
from pathlib import Path
from random import choice, choices, uniform

import numpy as np

from anatomy.labels import Label, read_labels
from cutout import props
from cutout.alterations import with_slits, with_stamp, with_trims
from cutout.compose import as_clutter, as_cover, chance, compressed, mean_colour, paste, photographed, placed, redyed
from cutout.features import features_of
from cutout.hangers import hang, with_drawstring
from cutout.labelled import flat_photos, is_hung, is_marked, is_usable, labelled_scene
from cutout.masks import bounds, grow
from cutout.pages import shop_page
from cutout.photos import home_photos, shop_photos
from cutout.rooms import emptiness, room
from cutout.scene import EXAMPLES, Scene, save_example

SIZES = [(384, 512), (384, 512), (512, 384), (440, 440), (330, 580)]
SLEEVED = ("Longsleeve", "Shirt", "Outwear", "Blazer", "Hoodie", "Dress")
TRIMMED = (*SLEEVED, "T-Shirt", "Polo", "Pants", "Shorts")
# The same as in vision/src/cutout/hanger.ts.
CLOSE_UP_PATCHES = 240


@cache
def _hung_photos() -> list[Path]:
    """Three shops took half of them, so the other people's hangers are drawn twice as often."""
    hung = [photo for photo in home_photos() if is_usable(photo.path) and is_hung(photo.path)]
    takers = [photo.contributor for photo in hung]
    return [photo.path for photo in hung + [photo for photo in hung if takers.count(photo.contributor) < 20]]


@cache
def _hangable() -> list[Label]:
    flat = set(flat_photos())
    return [label for label in read_labels("train") if label.photo_path in flat]


def _at_edge() -> tuple[float, float]:
    across, along = choice([uniform(-0.2, -0.05), uniform(1.05, 1.2)]), uniform(0, 1)
    return (across, along) if chance(0.6) else (along, across)


def _in_room(piece: Scene, is_cluttered: bool) -> Scene:
    size = choice(SIZES)
    scene = room(size)
    fill = uniform(0.6, 0.85) if is_cluttered else uniform(0.7, 1.1)
    piece = placed(piece, size, fill, (uniform(0.45, 0.55), uniform(0.47, 0.55)))
    if chance(0.35):
        tone = mean_colour(piece.rgb, piece.garment) * uniform(0.85, 1.1)
        scene.rgb = (scene.rgb - mean_colour(scene.rgb, 1 - scene.solid)) * uniform(0.2, 1) + tone
    if is_cluttered and chance(0.7):
        paste(scene, as_clutter(placed(props.garment(), size, uniform(0.5, 0.8), _at_edge(), uniform(-40, 40))), 0.3)
    paste(scene, piece, uniform(0.15, 0.9))
    if is_cluttered and chance(0.5):
        x, y = choice([(uniform(0.2, 0.8), 0.1), (uniform(0.2, 0.8), 0.9), (0.1, uniform(0.2, 0.8))])
        inward = float(np.degrees(np.arctan2(0.5 - x, 0.5 - y)))
        paste(scene, as_cover(placed(props.hand(), size, uniform(0.3, 0.42), (x, y), inward)), 0.3)
    return scene


def _flat(*kinds: str) -> Scene:
    return labelled_scene(choice(flat_photos(*kinds)))


def _once_disputed() -> Scene:
    """A real photo that an earlier head got wrong, framed anew. Those that fooled the teacher too count double."""
    paths = [path for path in flat_photos() if is_marked(path, "checked")]
    scene = labelled_scene(choices(paths, [1 + is_marked(path, "cloth", "room") for path in paths])[0])
    return scene.cropped(*np.add(bounds(scene.garment), np.random.uniform(-5, 70, 4) * [-1, -1, 1, 1]))


def _moved() -> Scene:
    piece = with_slits(props.garment(*SLEEVED)) if chance(0.3) else props.garment()
    scene = _in_room(piece, is_cluttered=False)
    return with_trims(scene) if chance(0.3) else scene


def _real_hanger() -> Scene:
    scene = labelled_scene(choice(_hung_photos()))
    return redyed(scene) if chance(0.2) else scene


def _drawn_hanger() -> Scene:
    is_moved = chance(0.5)
    # Clips are easier than necklines.
    scene = hang(choices(_hangable(), [2 if len(label.neckline) else 1 for label in _hangable()])[0], is_moved)
    return _in_room(scene, is_cluttered=chance(0.15)) if is_moved else scene


def _close_up(scene: Scene) -> Scene:
    """Around where the hanger meets the cloth or, failing that, around the neck."""
    left, top, right, bottom = bounds(scene.garment)
    length = max(right - left, bottom - top)
    contact = (scene.cover > 0.5) & grow(scene.garment > 0.5, 8)
    middle, reach = (left + right) / 2, (right - left) * uniform(0.1, 0.3)
    box = bounds(contact) if contact.any() else (middle - reach, top, middle + reach, top + 0.06 * length)
    margins = length * uniform(0.1, 0.16) * np.random.uniform(0.7, 1.3, 4) * [-1, -1, 1, 1]
    return replace(photographed(scene.cropped(*(box + margins))), patches=CLOSE_UP_PATCHES)


def _whole(scene: Scene) -> Scene:
    return replace(scene, patches=choice([400, 560, 768]))


def _page_close_up() -> Scene:
    page = shop_page()
    scene, (left, top, right, bottom) = page.scene(), page.boxes[0]
    box = np.add(bounds(scene.garment[top:bottom, left:right]), [left, top, left, top])
    return _whole(
        scene.cropped(*(box + max(100, *(box[2:] - box[:2])) * uniform(0.08, 0.2) * np.array([-1, -1, 1, 1])))
    )


# How many of each kind of composed example are made, and how.
RECIPES: dict[str, tuple[int, Callable[[], Scene]]] = {
    "real-hanger": (200, lambda: _whole(photographed(_real_hanger()))),
    "real-hanger-close": (800, lambda: _close_up(_real_hanger())),
    "drawn-hanger": (260, lambda: _whole(photographed(_drawn_hanger()))),
    "drawn-hanger-close": (800, lambda: _close_up(_drawn_hanger())),
    "bare-neck-close": (200, lambda: _close_up(with_trims(_flat(*TRIMMED)) if chance(0.3) else _flat())),
    "cord": (30, lambda: _whole(photographed(with_drawstring(choice(_hangable()))))),
    "cord-close": (60, lambda: _close_up(with_drawstring(choice(_hangable())))),
    "room": (376, lambda: _whole(photographed(_in_room(choice([props.garment, props.product])(), chance(0.5))))),
    "moved": (260, lambda: _whole(photographed(_moved()))),
    "shoes": (100, lambda: _whole(photographed(_in_room(props.garment("Shoes"), is_cluttered=False)))),
    "disputed": (420, lambda: _whole(photographed(_once_disputed()))),
    "trim": (160, lambda: _whole(photographed(with_trims(_flat(*TRIMMED))))),
    "stamp": (50, lambda: _whole(compressed(with_stamp(_flat(*TRIMMED))))),
    "stamp-close": (50, lambda: _close_up(with_stamp(_flat(*TRIMMED)))),
    "camisole": (170, lambda: photographed(_in_room(props.camisole(), is_cluttered=False))),
    "print": (110, lambda: _whole(photographed(props.printed_shirt()))),
    "empty-room": (60, lambda: _whole(compressed(emptiness(choice(SIZES))))),
    "studio": (312, lambda: _whole(compressed(props.studio(choice(SIZES))))),
    "pendant": (50, lambda: _whole(compressed(props.studio(choice(SIZES), props.pendant)))),
    "collar": (50, lambda: _whole(compressed(props.collar_shot(choice(SIZES))))),
    "worn": (210, lambda: _whole(compressed(props.model()))),
    "page": (170, lambda: shop_page().scene()),
    "page-close": (135, _page_close_up),
}


def _is_missing(name: str) -> bool:
    return not (EXAMPLES / f"{name}.patches.npy").exists()


def make_real() -> None:
    for path in [photo.path for photo in home_photos()] + shop_photos():
        # The shops' own cutouts have no background, so they are only pasted.
        if is_usable(path) and path.suffix != ".png" and _is_missing(f"photo-{path.stem}"):
            save_example(f"photo-{path.stem}", labelled_scene(path), features_of(path))


def make_composed(kind: str, index: int) -> None:
    if _is_missing(name := f"{kind}-{index}"):
        random.seed(name)
        np.random.seed(zlib.crc32(name.encode()))
        save_example(name, RECIPES[kind][1]())


if __name__ == "__main__":
    make_real()
    for kind, (count, _) in RECIPES.items():
        for index in range(count):
            make_composed(kind, index)
