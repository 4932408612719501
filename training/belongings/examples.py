"""Makes a fresh training example from a stored reading."""

from functools import cache

import cv2
import numpy as np
from numpy.random import Generator

from belongings.mishaps import Sample, any_point, carry, overlook, suspect
from belongings.readings import READINGS
from common.examples import Example
from common.masks import bounds, drop_specks, grow, shrink
from person.labels import BACKGROUND, BAG, BOTTOM, DRESS, NECKWEAR, OUTER

# In pixels: the side of an example, and the least area of a bag or garment that is handed to someone else.
SIDE, LEAST_PROP = 160, 500
# The labels' outline is off by about a pixel, so it counts for this much.
RIM_WEIGHT = 0.1
# A strap has few pixels, but is as plain to see as a coat.
THIN_WEIGHT = 5
# Logits are kept in a byte, with this many steps to each.
STEPS = 12

Reading = dict[str, np.ndarray]


@cache
def _readings() -> list[Reading]:
    readings = []
    for path in sorted(READINGS.glob("*.npz")):
        with np.load(path) as stored:
            rgb, clues, labels = stored["rgb"], stored["clues"].astype(np.float32), stored["labels"]
        own, odds = labels & BACKGROUND == 0, clues[..., 0].clip(1e-4, 1 - 1e-4)
        readings.append(
            {
                "rgb": rgb,
                "labels": labels,
                "doubt": np.rint(STEPS * np.log(odds / (1 - odds))).astype(np.int8),
                "clues": np.rint(255 * clues[..., 1:]).astype(np.uint8),
                "disputed": shrink((odds > 0.1) != own, 1),
            }
        )
    return readings


@cache
def _props() -> list[np.ndarray]:
    props = []
    for number, reading in enumerate(_readings()):
        for part in (BAG, (OUTER, NECKWEAR, BOTTOM, DRESS)[number % 4]):
            if (mask := drop_specks(reading["labels"] == part, 1)).sum() > LEAST_PROP:
                left, top, right, bottom = bounds(mask)
                prop = np.dstack([reading["rgb"] * mask[..., None], mask])
                props.append(prop[top:bottom, left:right].astype(np.float32))
    return props


def _any_window(rng: Generator) -> Reading:
    """Most of a figure is read well, so windows go where it is not."""
    reading = max(
        (_readings()[at] for at in rng.integers(len(_readings()), size=rng.integers(1, 3))),
        key=lambda each: np.count_nonzero(each["disputed"]),
    )
    disputed, size = reading["disputed"], np.array(reading["labels"].shape[::-1])
    middle = (
        any_point(disputed, rng)[0] if disputed.any() and rng.random() < 0.5 else size * [0.5, rng.uniform(0.2, 0.8)]
    )
    left, top = np.clip(middle + rng.normal(0, 20, 2) - SIDE / 2, 0, size - SIDE).astype(int)
    way = rng.choice([-1, 1])
    return {name: layer[top : top + SIDE, left : left + SIDE][:, ::way].copy() for name, layer in reading.items()}


def make_example(rng: Generator) -> Example:
    reading = _any_window(rng)
    arms, bag, silhouette = (layer * np.float32(1 / 255) for layer in cv2.split(reading["clues"]))
    rgb, doubt, labels = reading["rgb"].astype(np.float32), reading["doubt"] / np.float32(STEPS), reading["labels"]
    own = labels & BACKGROUND == 0
    if not 0.03 < own.mean() < 0.9:
        return make_example(rng)
    sample = Sample(rgb, doubt, arms, bag, silhouette, own, arms > 0.5, labels == BAG)
    if rng.random() < 0.35:
        suspect(sample, rng)
    if rng.random() < 0.25:
        overlook(sample, rng)
    for _ in range(rng.choice([0, 0, 1, 1, 2])):
        carry(sample, _props()[rng.integers(len(_props()))], rng)

    is_known = sample.own | (labels == BACKGROUND)
    weight = np.where((grow(sample.own, 1) & ~sample.own) | (own & ~shrink(own, 1)), RIM_WEIGHT, 1) * is_known
    weight[sample.own & ~grow(own, 2) & ~grow(shrink(sample.own, 3), 4)] = THIN_WEIGHT
    return {
        "pixels": sample.rgb,
        "clues": np.array([1 / (1 + np.exp(-sample.doubt)), sample.arms, sample.bag, sample.silhouette], np.float32),
        "truth": sample.own[None].astype(np.float32),
        "weight": weight[None].astype(np.float32),
    }
