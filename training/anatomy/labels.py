"""Reads labels.csv, a model-labelled table of where each photographed garment's parts are.

A photo is home/<name> or street/<name>-<pixel label>. Its style is one of NECK_STYLES, where that is plain.
Every other cell is a run of x and y in the photo's pixels:
  left, right  shoulder, [outer elbow,] outer cuff, inner cuff, [inner elbow,] armpit, hem; no cuffs if sleeveless
  neckline     the top edge of the garment's front, from left to right
  collar       the two feet of a collar or hood, if there is one
  lining       a polygon round the inside that shows through an open front or below the hem
  bottom       left waist, left hem, [inner hem, crotch, inner hem,] right hem, right waist, middle of the front waist
"""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from common.masks import trace
from common.paths import PHOTOS, WORK
from common.splits import Split, garment_photos, street_photos

FOLDER = WORK / "anatomy"
SIDES = ("left", "right")
# vision/src/anatomy/readParts.ts lists these in the same order.
PAIRED = (
    *("neck", "shoulder", "outerElbow", "outerCuff", "innerCuff", "innerElbow", "armpit", "hem"),
    *("waist", "outerHem", "innerHem"),
)
# So does vision/src/anatomy/anatomy.ts these.
NECK_STYLES = ("round", "vee", "standing", "turnDown", "lapels", "hood")
LANDMARKS = (*(f"{name}.{side}" for name in PAIRED for side in SIDES), "waistFront", "crotch")
SLEEVE = ("shoulder", "outerElbow", "outerCuff", "innerCuff", "innerElbow", "armpit")
_SKIRT = ("waist.left", "outerHem.left", "outerHem.right", "waist.right", "waistFront")
_TROUSERS = (*_SKIRT[:2], "innerHem.left", "crotch", "innerHem.right", *_SKIRT[2:])

Points = dict[str, np.ndarray]


@dataclass(frozen=True)
class Label:
    photo: str
    points: Points
    neckline: np.ndarray
    lining: np.ndarray
    has_collar: bool
    neck_style: str

    @property
    def is_worn(self) -> bool:
        return self.photo.startswith("street/")

    @property
    def photo_path(self) -> Path:
        return PHOTOS / ("street" if self.is_worn else "garments") / f"{Path(self.photo).name.split('-')[0]}.jpg"

    @property
    def mask_path(self) -> Path:
        return FOLDER / "masks" / f"{self.photo}.png"


def _side_points(run: np.ndarray, side: str) -> Points:
    shoulder, *sleeve, armpit, hem = run
    if len(sleeve) == 2:
        sleeve = [(shoulder + sleeve[0]) / 2, *sleeve, (armpit + sleeve[1]) / 2]
    named = {"shoulder": shoulder, "armpit": armpit, "hem": hem, **dict(zip(SLEEVE[1:], sleeve, strict=False))}
    return {f"{name}.{side}": point for name, point in named.items()}


def _parse(row: dict[str, str]) -> Label:
    photo, style = row.pop("photo"), row.pop("style")
    runs = {name: np.array(cell.split(), np.float32).reshape(-1, 2) for name, cell in row.items()}
    neckline, has_collar = runs["neckline"], len(runs["collar"]) > 0
    if len(runs["bottom"]):
        points = dict(zip(_SKIRT if len(runs["bottom"]) == len(_SKIRT) else _TROUSERS, runs["bottom"], strict=True))
    else:
        points = _side_points(runs["left"], "left") | _side_points(runs["right"], "right")
        points["neck.left"], points["neck.right"] = runs["collar"] if has_collar else neckline[[0, -1]]
    return Label(photo, points, neckline, runs["lining"], has_collar, style)


def read_labels(split: Split) -> list[Label]:
    stems = {path.stem for path in [*(photo.path for photo in garment_photos(split)), *street_photos(split)]}
    with Path(__file__).with_name("labels.csv").open() as table:
        return [label for label in map(_parse, csv.DictReader(table)) if label.photo_path.stem in stems]


def run_of(points: Points, names: tuple[str, ...], side: str) -> np.ndarray:
    return np.array([points[f"{name}.{side}"] for name in names])


def panels(points: Points) -> dict[str, np.ndarray]:
    """A polygon for the body, and one for the sleeve or the trouser leg of each side that has one."""
    if "crotch" in points:
        middle = [points["crotch"], points["waistFront"]]
        return {side: np.array([*run_of(points, ("waist", "outerHem", "innerHem"), side), *middle]) for side in SIDES}
    edge = ("neck", "shoulder", "armpit", "hem") if "neck.left" in points else ("waist", "outerHem")
    body = np.concatenate([run_of(points, edge, "left"), run_of(points, edge, "right")[::-1]])
    return {"body": body} | {side: run_of(points, SLEEVE, side) for side in SIDES if f"outerCuff.{side}" in points}


def fill(shape: tuple[int, ...], polygons: Iterable[np.ndarray]) -> np.ndarray:
    return np.any([trace(shape, polygon - 0.5) > 0.5 for polygon in polygons], axis=0)
