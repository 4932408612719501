"""Step 2: runs the backbone on every example: stickers, altered copies, worn pieces, renderings and drawings."""

from collections import Counter
from collections.abc import Iterator
from functools import cache, partial

import numpy as np
from PIL import Image

from common.splits import garment_photos, street_photos
from facts.alter import alter
from facts.cobbler import remake, remakes_of
from facts.copies import home_copies, recoloured, reprints, shop_pairs, upright
from facts.drawn import DRAWINGS, draw_accessory
from facts.example import Example, Random
from facts.labels import NOT_WEARABLE, Labels, best, category_of, read_labels
from facts.scans import render, surface_of
from facts.squares import ROOM, in_place
from facts.stickers import fabric_of, photo_path, scenery_of, sticker_named, street_sticker
from facts.worn import worn_examples

# A kind with fewer photos than this in one sleeve length gets mirrored, recoloured copies to make up the number.
ENOUGH_OF_A_CUT = 80
# For these sources only some others count: heels are common in a shop, but look otherwise on a foot or a floor.
PEERS = {"home": ("home",), "street": ("home", "street")}
MOST_COPIES = 3
DRAWINGS_OF_A_KIND = 28
TAKES_OF_A_REMAKE = 10
BLANKS = 30
# The share of each source's stickers that also appear altered, on their side, and as the whole photo.
SHARES = {
    "home": (0.33, 1, 0.06),
    "street": (0, 0.04, 0),
    "retail": (0.5, 0.2, 0.8),
    "abo": (0, 0.1, 0),
    "thrift": (0, 0.1, 0),
}
SHOP_SHARES = (0.5, 0.2, 0)


def _cut_of(labels: Labels) -> tuple[str, str]:
    return best(labels, "kind"), best(labels, "sleeve")


@cache
def _cut_counts(source: str) -> Counter[tuple[str, str]]:
    peers = PEERS.get(source, "")
    return Counter(_cut_of(labels) for name, labels in read_labels().items() if name.startswith(peers))


@cache
def _tuning_photos() -> set[str]:
    home = {f"home/{photo.path.stem}" for photo in garment_photos("tune")}
    return home | {f"street/{path.stem}" for path in street_photos("tune")}


def is_for_tuning(example: Example) -> bool:
    return example.photo in _tuning_photos()


def _has_a_way_up(labels: Labels) -> bool:
    category = category_of(labels)
    return category != "accessory" and (category != "shoes" or "above" not in labels.get("view", []))


def _uncut(name: str, _: Random) -> Image.Image:
    return upright(name, Image.open(photo_path(name)).convert("RGBA"))


def _turned(name: str, turns: int, random: Random) -> Image.Image:
    return alter(upright(name), random).rotate(90 * turns, expand=True)


def _photo_examples(name: str, labels: Labels) -> Iterator[Example]:
    labels = labels | {"turns": ["0"]}
    in_any_colour: Labels = labels | {"colour": []}
    plain = Example(name, "plain", labels, lambda _: upright(name))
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
    shortage = ENOUGH_OF_A_CUT / _cut_counts(plain.source)[_cut_of(labels)]
    for copy in range(min(MOST_COPIES, int(shortage - chance.random()))):
        yield Example(name, f"copy{copy}", in_any_colour, partial(recoloured, name))
    if plain.source == "home":
        colour = {"colour": labels["colour"]}
        yield Example(name, "room", colour, lambda _: in_place(upright(name), ROOM), is_in_place=True)
        yield from home_copies(name, in_any_colour)
    if plain.source in ("home", "thrift"):
        yield from reprints(name, in_any_colour)
    if (plain.source, category_of(labels), best(labels, "view")) == ("abo", "shoes", "side"):
        yield from shop_pairs(name, in_any_colour)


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
