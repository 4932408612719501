"""Step 2: runs the backbone on every example: stickers, altered copies, worn pieces, renderings and drawings."""

from collections import Counter
from collections.abc import Callable, Iterator
from functools import cache, partial

import numpy as np
from PIL import Image, ImageOps

from common.splits import garment_photos, street_photos
from facts.alter import alter, recolour
from facts.cobbler import remake, remakes_of
from facts.drawn import DRAWINGS, draw_accessory
from facts.example import Example, Random
from facts.labels import NOT_WEARABLE, Labels, best, category_of, read_labels
from facts.scans import render, surface_of
from facts.sleeves import LENGTHS, fold_sleeves, has_free_sleeves, shorten_sleeves
from facts.stickers import fabric_of, photo_path, scenery_of, sticker_named, street_sticker
from facts.tailor import close_legs, cut_into_skirt, other_hems, rehem, swing_peak
from facts.worn import worn_examples

# A kind with fewer photos than this in one sleeve length gets mirrored, recoloured copies to make up the number.
# For a home photo only other home photos count: heels are common in the street, but look otherwise on a floor.
ENOUGH_OF_A_CUT = 80
MOST_COPIES = 3
DRAWINGS_OF_A_KIND = 28
TAKES_OF_A_REMAKE = 10
TAKES_ASKEW = 2
BLANKS = 30
# The share of each source's stickers that also appear altered, on their side, and as the whole photo.
SHARES = {"home": (0.33, 1, 0.06), "street": (0, 0.04, 0), "retail": (0.5, 0.2, 0.8)}
SHOP_SHARES = (0.5, 0.2, 0)


def _cut_of(labels: Labels) -> tuple[str, str]:
    return best(labels, "kind"), best(labels, "sleeve")


@cache
def _cut_counts(at_home: bool) -> Counter[tuple[str, str]]:
    return Counter(_cut_of(labels) for name, labels in read_labels().items() if name.startswith("home/") or not at_home)


@cache
def _tuning_photos() -> set[str]:
    home = {f"home/{photo.path.stem}" for photo in garment_photos("tune")}
    return home | {f"street/{path.stem}" for path in street_photos("tune")}


def is_for_tuning(example: Example) -> bool:
    return example.photo in _tuning_photos()


def _has_a_way_up(labels: Labels) -> bool:
    category = category_of(labels)
    return category != "accessory" and (category != "shoes" or "above" not in labels.get("view", []))


def _upright(name: str, picture: Image.Image | None = None) -> Image.Image:
    turns = int(best(read_labels()[name], "turns") or 0)
    return (picture or sticker_named(name)).rotate(-90 * turns, expand=True)


def _uncut(name: str, _: Random) -> Image.Image:
    return _upright(name, Image.open(photo_path(name)).convert("RGBA"))


def _turned(name: str, turns: int, random: Random) -> Image.Image:
    return alter(_upright(name), random).rotate(90 * turns, expand=True)


def _recoloured(name: str, random: Random) -> Image.Image:
    return recolour(_mirrored(name, random), random)


def _rehemmed(name: str, hem: str, random: Random) -> Image.Image:
    return recolour(rehem(ImageOps.mirror(_upright(name)), read_labels()[name], hem), random)


def _mirrored(name: str, random: Random) -> Image.Image:
    return alter(ImageOps.mirror(_upright(name)), random)


def _tailored(name: str, change: Callable[[Image.Image], Image.Image], random: Random) -> Image.Image:
    changed = alter(change(_upright(name)), random)
    return ImageOps.mirror(changed) if random.random() < 0.5 else changed


def _resleeved(name: str, change: Callable[[Image.Image, Random], Image.Image], random: Random) -> Image.Image:
    return _tailored(name, lambda sticker: change(sticker, random), random)


def _sleeve_copies(name: str, labels: Labels) -> Iterator[Example]:
    yield Example(name, "folded", labels, partial(_resleeved, name, fold_sleeves))
    for length in LENGTHS:
        kinds = ["tShirt" if (kind, length) == ("longSleeveTop", "short") else kind for kind in labels["kind"]]
        shorter = labels | {"kind": kinds, "sleeve": [length], "warmth": []}
        yield Example(name, length, shorter, partial(_resleeved, name, partial(shorten_sleeves, length)))


def _askew(name: str, random: Random) -> Image.Image:
    return _recoloured(name, random).rotate(random.uniform(-35, 35), Image.Resampling.BICUBIC, expand=True)


def _home_copies(name: str, labels: Labels) -> Iterator[Example]:
    yield Example(name, "mirrored", labels, partial(_mirrored, name))
    if labels.get("sleeve") == ["long"] and has_free_sleeves(_upright(name)):
        yield from _sleeve_copies(name, labels)
    if category_of(labels) in ("head", "shoes"):
        for take in range(TAKES_ASKEW):
            yield Example(name, f"askew{take}", labels | {"view": [], "turns": []}, partial(_askew, name))
    for hem in other_hems(labels):
        yield Example(name, hem, labels | {"hem": [hem]}, partial(_rehemmed, name, hem))
    if best(labels, "kind") == "jeans":
        skirt = labels | {"kind": ["skirt"], "hem": ["thigh"], "warmth": ["2"]}
        yield Example(name, "skirt", skirt, partial(_tailored, name, cut_into_skirt))
    if best(labels, "kind") in ("shorts", "trousers"):
        yield Example(name, "closed", labels, partial(_tailored, name, close_legs))
    if (best(labels, "kind"), best(labels, "view")) == ("cap", "above"):
        yield Example(name, "side", labels | {"view": ["side"]}, partial(_tailored, name, swing_peak))


def _photo_examples(name: str, labels: Labels) -> Iterator[Example]:
    labels = labels | {"turns": ["0"]}
    in_any_colour: Labels = labels | {"colour": []}
    plain = Example(name, "plain", labels, lambda _: _upright(name))
    yield plain
    chance = plain.random()
    is_altered, is_turned, is_uncut = chance.random(3) < SHARES.get(plain.source, SHOP_SHARES)
    if is_uncut:
        yield Example(name, "whole", in_any_colour, partial(_uncut, name))
    if "kind" not in labels:
        return
    if is_altered:
        yield Example(name, "altered", in_any_colour, partial(_turned, name, 0))
    if is_turned:
        turns = chance.choice([1, 1, 2, 3, 3])
        turned = in_any_colour | {"turns": [str(turns * _has_a_way_up(labels))], "view": []}
        yield Example(name, "turned", turned, partial(_turned, name, turns))
    shortage = ENOUGH_OF_A_CUT / _cut_counts(plain.source == "home")[_cut_of(labels)]
    for copy in range(min(MOST_COPIES, int(shortage - chance.random()))):
        yield Example(name, f"copy{copy}", in_any_colour, partial(_recoloured, name))
    if plain.source == "home":
        yield from _home_copies(name, in_any_colour)


def _scanned(name: str, view: str, as_pair: bool, random: Random) -> Image.Image:
    return render(surface_of(name.split("/")[1]), view, as_pair, random)


def _remade(name: str, cut: str, random: Random) -> Image.Image:
    shoe = remake(surface_of(name.split("/")[1]), cut, random)
    view = random.choice(["side", "standing", "standing", "standing", "above"])
    return alter(render(shoe, view, view != "side" or random.random() < 0.5, random), random)


def _scan_examples(name: str, labels: Labels) -> Iterator[Example]:
    category = category_of(labels)
    for view in labels.get("view", ["front", "above"]):
        # A scan does not say which side of a bag is its front.
        seen = labels | {"turns": ["0"], "view": [view] if category in ("shoes", "head") else []}
        for take in range(2 if category else 1):
            as_pair = category == "shoes" and (take == 0 or view == "front")
            yield Example(name, f"{view}{take}", seen, partial(_scanned, name, view, as_pair))
    for remade in remakes_of(labels):
        for take in range(TAKES_OF_A_REMAKE):
            cut = best(remade, "shoeCut")
            yield Example(name, f"{cut}{take}", remade, partial(_remade, name, cut))


def _drawing(kind: str, cloth: str, random: Random) -> Image.Image:
    drawing = alter(draw_accessory(kind, fabric_of(sticker_named(cloth)), random), random)
    return (
        drawing.rotate(random.normal(0, 25), Image.Resampling.BICUBIC, expand=True)
        if random.random() < 0.3
        else drawing
    )


def _room(name: str, random: Random) -> Image.Image:
    photo = sticker_named(name)
    return scenery_of(photo, np.array(photo.getchannel("A")) == 0, random)


def _street(stem: str, random: Random) -> Image.Image:
    photo = street_sticker(stem, "null")
    return scenery_of(photo, np.array(photo.getchannel("A")) == 255, random)


def _face(stem: str, _: Random) -> Image.Image:
    sticker = street_sticker(stem, "hair", "skin")
    return sticker.crop((0, 0, sticker.width, sticker.height // 4))


def _blank(random: Random) -> Image.Image:
    """What is cut from a picture of one flat colour."""
    noise = random.integers(0, 256, random.integers(3, 12, 2), np.uint8)
    stains = np.array(Image.fromarray(noise).resize((200, 260), Image.Resampling.BICUBIC))
    blank = Image.new("RGB", (200, 260), tuple(random.integers(20, 235) + random.integers(-20, 20, 3)))
    blank.putalpha(Image.fromarray(stains >= np.quantile(stains, max(0, random.uniform(-0.3, 0.9)))))
    return blank


def all_examples() -> Iterator[Example]:
    for name, labels in read_labels().items():
        yield from (_scan_examples if name.startswith("scan/") else _photo_examples)(name, labels)
    yield from worn_examples()

    home = garment_photos("train")
    cloths = (f"home/{photo.path.stem}" for photo in home if photo.kind in ("Dress", "Skirt", "Longsleeve"))
    for kind in DRAWINGS:
        for number in range(DRAWINGS_OF_A_KIND):
            labels = {"kind": [kind], "view": ["front"], "turns": ["0"], "wearable": ["yes"]}
            yield Example(f"drawn/{kind}{number}", "plain", labels, partial(_drawing, kind, next(cloths)))
    for stem in {photo.contributor: photo.path.stem for photo in home}.values():
        yield Example(f"scenery/{stem}", "plain", NOT_WEARABLE, partial(_room, f"home/{stem}"))
    for number, path in enumerate(street_photos("train")[::6]):
        yield Example(
            f"scenery/{path.stem}", "plain", NOT_WEARABLE, partial(_street if number % 4 else _face, path.stem)
        )
    for number in range(BLANKS):
        yield Example(f"blank/{number}", "plain", NOT_WEARABLE, _blank)


if __name__ == "__main__":
    for example in all_examples():
        example.features()
