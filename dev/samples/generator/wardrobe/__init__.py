"""Every sample piece, and how it is photographed."""

from collections.abc import Callable
from typing import NamedTuple
from zlib import crc32

from ..studio.backdrops import Backdrop, floorboards, hanger, sheet, wall
from ..studio.camera import settle
from ..studio.canvas import Canvas
from . import accessories, bottoms, dresses, outers, shoes, tops

OAK, WALNUT = floorboards("#c4a47e"), floorboards("#86664c")
LINEN, SLATE = sheet("#e2ded6"), sheet("#8b979f")
PLASTER, SAGE = wall("#e4dfd6"), wall("#c5cbc0")


class Shot(NamedTuple):
    """`frame` is the y of the photo's top and bottom. `slack` is 0 for a rigid piece and 1 for limp cloth."""

    draw: Callable[[Canvas], None]
    frame: tuple[float, float]
    backdrop: Backdrop
    slack: float = 1
    is_hung: bool = False


SHOTS = {
    "white-t-shirt": Shot(tops.printed_t_shirt, (-21, 89), WALNUT),
    "navy-striped-top": Shot(tops.breton_top, (-23, 87), OAK),
    "black-tank-top": Shot(tops.tank_top, (-12, 70), LINEN),
    "cream-sweater": Shot(tops.cable_sweater, (-26, 92), SLATE),
    "light-blue-shirt": Shot(tops.oxford_shirt, (-25, 89), PLASTER, 0.6, is_hung=True),
    "red-shirt": Shot(tops.flannel_shirt, (-21, 91), LINEN),
    "camel-coat": Shot(outers.long_coat, (-21, 121), SAGE, 0.5, is_hung=True),
    "blue-denim-jacket": Shot(outers.denim_jacket, (-27, 87), LINEN),
    "olive-gilet": Shot(outers.quilted_gilet, (-16, 76), LINEN),
    "black-leather-jacket": Shot(outers.biker_jacket, (-24, 84), OAK),
    "blue-jeans": Shot(bottoms.jeans, (-11, 113), OAK),
    "cream-trousers": Shot(bottoms.wide_trousers, (-11, 115), WALNUT),
    "grey-trousers": Shot(bottoms.tailored_trousers, (-11, 109), LINEN),
    "beige-shorts": Shot(bottoms.chino_shorts, (-20, 66), SLATE),
    "rust-skirt": Shot(bottoms.pleated_skirt, (-13, 94), LINEN),
    "green-dress": Shot(dresses.floral_dress, (-21, 126), PLASTER, 0.6, is_hung=True),
    "burgundy-dress": Shot(dresses.sleeveless_dress, (-12, 110), LINEN),
    "white-trainers": Shot(shoes.trainers, (-7, 36), WALNUT, 0.1),
    "brown-loafers": Shot(shoes.loafers, (-7, 36), PLASTER, 0.1),
    "tan-boots": Shot(shoes.chelsea_boot, (-13, 34), PLASTER, 0.1),
    "mustard-beanie": Shot(accessories.beanie, (-9, 30), SLATE, 0.5),
    "straw-hat": Shot(accessories.straw_hat, (-18, 36), SAGE, 0.2),
    "tan-bag": Shot(accessories.leather_bag, (-23, 34), PLASTER, 0.3),
    "brown-sunglasses": Shot(accessories.sunglasses, (-9, 14), PLASTER, 0),
    "green-scarf": Shot(accessories.checked_scarf, (-10, 90), OAK),
}


def lay_out(name: str, rows: int, with_hanger: bool = True) -> Canvas:
    shot = SHOTS[name]
    canvas = Canvas(rows, *shot.frame, seed=crc32(name.encode()))
    if shot.is_hung and with_hanger:
        hanger(canvas)
    shot.draw(canvas)
    settle(canvas, shot.slack)
    return canvas
