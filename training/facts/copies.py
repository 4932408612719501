"""The changed copies of a photo's sticker, which show the head what too few photos do."""

from collections.abc import Callable, Iterator
from functools import cache, partial

from PIL import Image, ImageOps

from common.splits import garment_photos
from facts.alter import alter, recolour, reprint
from facts.example import Example, Random
from facts.labels import Labels, best, category_of, read_labels
from facts.sleeves import FOLDS, LENGTHS, crop_sleeves, fold_sleeves, has_free_sleeves, shorten_sleeves
from facts.stickers import fabric_of, sticker_named
from facts.tailor import close_legs, cut_into_skirt, cut_off_bodice, other_hems, pair_up, rehem, swing_peak

# Hats and shoes are few, and lie at any angle.
TAKES_ASKEW = 2
# On warmer kinds, sleeves that look short are nearly always folded away.
WITH_ANY_SLEEVES = ("longSleeveTop", "polo", "shirt", "blouse", "dress")


def upright(name: str, picture: Image.Image | None = None) -> Image.Image:
    turns = int(best(read_labels()[name], "turns") or 0)
    return (picture or sticker_named(name)).rotate(-90 * turns, expand=True)


def recoloured(name: str, random: Random) -> Image.Image:
    return recolour(_mirrored(name, random), random)


def _rehemmed(name: str, hem: str, random: Random) -> Image.Image:
    return recolour(rehem(ImageOps.mirror(upright(name)), read_labels()[name], hem), random)


def _mirrored(name: str, random: Random) -> Image.Image:
    return alter(ImageOps.mirror(upright(name)), random)


def _tailored(name: str, change: Callable[[Image.Image], Image.Image], random: Random) -> Image.Image:
    changed = alter(change(upright(name)), random)
    return ImageOps.mirror(changed) if random.random() < 0.5 else changed


def _varied(name: str, change: Callable[[Image.Image, Random], Image.Image], random: Random) -> Image.Image:
    return _tailored(name, lambda sticker: change(sticker, random), random)


def _sleeve_copies(name: str, labels: Labels) -> Iterator[Example]:
    yield Example(name, "outOfFrame", labels, partial(_varied, name, crop_sleeves))
    for place in FOLDS:
        yield Example(name, place, labels, partial(_varied, name, partial(fold_sleeves, place)))
    for length in LENGTHS if best(labels, "kind") in WITH_ANY_SLEEVES else ():
        kinds = ["tShirt" if (kind, length) == ("longSleeveTop", "short") else kind for kind in labels["kind"]]
        shorter = labels | {"kind": kinds, "sleeve": [length], "warmth": []}
        yield Example(name, length, shorter, partial(_varied, name, partial(shorten_sleeves, length)))


@cache
def _patterned() -> list[str]:
    names = (f"home/{photo.path.stem}" for photo in garment_photos("train") if photo.category in ("top", "dress"))
    return [name for name in names if best(read_labels().get(name, {}), "pattern") in ("print", "check")]


def _reprinted(name: str, random: Random) -> Image.Image:
    fabric = fabric_of(sticker_named(random.choice(_patterned())))
    return _tailored(name, partial(reprint, fabric=fabric), random)


def _askew(name: str, random: Random) -> Image.Image:
    return recoloured(name, random).rotate(random.uniform(-35, 35), Image.Resampling.BICUBIC, expand=True)


def reprints(name: str, labels: Labels) -> Iterator[Example]:
    """Nearly all patterned pieces are tops and dresses, and a pattern alone must not mean one."""
    if (category_of(labels), best(labels, "pattern")) == ("outer", "plain"):
        yield Example(name, "reprinted", labels | {"pattern": []}, partial(_reprinted, name))


def shop_pairs(name: str, labels: Labels) -> Iterator[Example]:
    yield Example(name, "inLine", labels, partial(_varied, name, partial(pair_up, False)))
    yield Example(name, "toeOn", labels | {"view": [], "turns": []}, partial(_varied, name, partial(pair_up, True)))


def home_copies(name: str, labels: Labels) -> Iterator[Example]:
    yield Example(name, "mirrored", labels, partial(_mirrored, name))
    if labels.get("sleeve") == ["long"] and has_free_sleeves(upright(name)):
        yield from _sleeve_copies(name, labels)
    if category_of(labels) in ("head", "shoes"):
        for take in range(TAKES_ASKEW):
            yield Example(name, f"askew{take}", labels | {"view": [], "turns": []}, partial(_askew, name))
    for hem in other_hems(labels):
        yield Example(name, hem, labels | {"hem": [hem]}, partial(_rehemmed, name, hem))
    if best(labels, "kind") == "jeans":
        skirt = labels | {"kind": ["skirt"], "hem": ["thigh"], "warmth": ["2"]}
        yield Example(name, "skirt", skirt, partial(_tailored, name, cut_into_skirt))
    # Longer sleeves would hang beside the skirt.
    if best(labels, "kind") == "dress" and best(labels, "sleeve") in ("sleeveless", "short"):
        skirt = labels | {"kind": ["skirt"], "sleeve": []}
        yield Example(name, "skirt", skirt, partial(_tailored, name, cut_off_bodice))
    if best(labels, "kind") in ("shorts", "trousers"):
        yield Example(name, "closed", labels, partial(_tailored, name, close_legs))
    if (best(labels, "kind"), best(labels, "view")) == ("cap", "above"):
        yield Example(name, "side", labels | {"view": ["side"]}, partial(_tailored, name, swing_peak))
