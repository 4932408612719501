"""What the street photos have too few of: things that the reading misses, and background that it suspects.

Both kinds get the same drawn doubt, so that only the picture can tell them apart. Lengths are pixels of a reading.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from common.masks import grow, shrink, touching, trace
from common.paint import blend, blur, lit
from person.scene import ripples

# The reading's logit where it suspects nothing.
RULED_OUT = -9
# The reading can be sure of the near end of a patch of background that has this many pixels.
POSTER = 700


@dataclass
class Sample:
    """`doubt` is the reading as logits. `own`, `hands` and `bags` are true, and the rest as it was read."""

    rgb: np.ndarray
    doubt: np.ndarray
    arms: np.ndarray
    bag: np.ndarray
    silhouette: np.ndarray
    own: np.ndarray
    hands: np.ndarray
    bags: np.ndarray


def any_point(mask: np.ndarray, rng: Generator, count: int = 1) -> np.ndarray:
    """That many rows of x and y."""
    return np.column_stack(np.divmod(rng.choice(np.flatnonzero(mask), count), mask.shape[1])[::-1])


def _misread(sample: Sample, region: np.ndarray, level: float | np.ndarray, outlined: float, rng: Generator) -> None:
    """Mottles the reading around a logit. The silhouette holds about the share `outlined` of such regions."""
    grain, mottle = int(rng.integers(6, 28)), rng.uniform(0.7, 2.5)
    reach = np.clip(2 * blur(region, rng.uniform(0.6, 1.5)), 0, 1) * ~(sample.own & (region < 0.05))
    sample.doubt += reach * (level + mottle * ripples(region.shape, grain, grain, rng) - sample.doubt)
    outline = np.clip(1.5 * ripples(region.shape, 7, 7, rng) + 12 * (outlined - rng.random()), 0, 1)
    sample.silhouette += reach * (outline - sample.silhouette)
    sample.bag += reach * (rng.random() / (1 + np.exp(-sample.doubt)) - sample.bag)


def _any_colour(rng: Generator) -> np.ndarray:
    return np.clip(rng.choice([20, 40, 110, 180, 235]) + rng.normal(0, rng.choice([5, 45]), 3), 0, 255)


def _warped(prop: np.ndarray, grip: np.ndarray, size: tuple[int, ...], rng: Generator) -> np.ndarray:
    """Stretched as far as a closed umbrella or a skateboard, and hung from the grip or held across it."""
    length = np.exp(rng.uniform(np.log(12), np.log(120)))
    width = np.clip(length * rng.uniform(0.08, 1), 5, 55)
    turn = rng.normal(0, 0.3) if rng.random() < (0.9 if length > 70 else 0.65) else rng.uniform(-np.pi, np.pi)
    stretch = np.array([[np.cos(turn), -np.sin(turn)], [np.sin(turn), np.cos(turn)]])
    prop = cv2.resize(prop, (round(width), round(length)), interpolation=cv2.INTER_AREA)
    held_at = np.array([width * rng.uniform(0.2, 0.8), length * rng.uniform(0.05, 0.3)])
    return cv2.warpAffine(prop, np.column_stack([stretch, grip - stretch @ held_at]), size[::-1])


def _strap(grip: np.ndarray, size: tuple[int, ...], rng: Generator) -> np.ndarray:
    """A hanging loop, a loose end or a stick."""
    t, drop = np.linspace(0, 1, 24), np.exp(rng.uniform(np.log(10), np.log(110)))
    bulge = rng.uniform(0, 0.4) * np.sin(2 * np.pi * t)
    loop = grip + np.column_stack([rng.normal(0, 18) * (t - bulge), 3 * drop * t * (1 - t)])
    end = grip + drop * np.column_stack([(rng.normal(0, 0.35) + rng.normal(0, 0.1) * t) * t, rng.normal(0.8, 0.35) * t])
    return trace(size, loop if rng.random() < 0.5 else end, rng.uniform(1, 3.2)) ** rng.uniform(1, 3)


def carry(sample: Sample, prop: np.ndarray, rng: Generator) -> None:
    """Puts a strap, a paper or a `prop`, which is premultiplied RGBA, in a hand, on a bag or over an arm."""
    rim, size = sample.own & ~shrink(sample.own, 3), sample.own.shape
    holders = rim & (sample.hands | sample.bags)
    grip = any_point(holders if holders.any() and rng.random() < 0.8 else rim, rng)[0]
    paint = lit(_any_colour(rng), 1 + rng.uniform(0.02, 0.25) * ripples(size, 45, 45, rng))
    if (draw := rng.random()) < 0.35:
        alpha = _strap(grip, size, rng)
    elif draw < 0.47:
        middle, sides = grip + rng.normal(0, 4, 2), (rng.uniform(6, 32), rng.uniform(12, 48))
        alpha = trace(size, cv2.boxPoints((middle, sides, rng.normal(0, 30))))
    else:
        thing = _warped(prop, grip, size, rng)
        alpha = thing[..., 3].copy()
        paint = thing[..., rng.permutation(3)] / (alpha[..., None] + 1e-4)
    alpha *= ~sample.own
    sample.rgb = blend(sample.rgb, paint, alpha)
    _misread(sample, alpha, rng.uniform(RULED_OUT + 1, 3), 0.3, rng)
    sample.own = sample.own | (alpha > 0.25)


def overlook(sample: Sample, rng: Generator) -> None:
    """Takes a bag, a coat's tip or a hem out of the reading."""
    is_bag = sample.bags.any() and rng.random() < 0.6
    outer = sample.bags if is_bag else sample.own & ~grow(shrink(sample.own, 14), 12)
    if outer.any():
        disc = cv2.circle(
            np.zeros(outer.shape, np.uint8), any_point(outer, rng)[0], int(rng.integers(6, 45 if is_bag else 20)), 1, -1
        )
        _misread(sample, grow(outer & (disc > 0), 1), rng.uniform(RULED_OUT + 1, 3), 0.4, rng)


def suspect(sample: Sample, rng: Generator) -> None:
    """Has the reading suspect a patch of background that stands out."""
    seeds = any_point(grow(sample.own, 9) & ~grow(sample.own, 2), rng, 4)
    colours = sample.rgb[seeds[:, 1], seeds[:, 0]]
    boldest = np.abs(colours - colours.mean(0)).sum(1).argmax()
    oval, gap = (seeds[boldest] * 1.0, (rng.uniform(12, 110), rng.uniform(12, 150)), 0), rng.uniform(20, 90)
    reach = cv2.ellipse(np.zeros(sample.own.shape, np.uint8), oval, [1], cv2.FILLED) > 0
    alike = cv2.inRange(sample.rgb, colours[boldest] - gap, colours[boldest] + gap) > 0
    region = touching(alike & reach, grow(sample.own, 9)) & ~sample.own
    away = cv2.distanceTransform((~sample.own).view(np.uint8), cv2.DIST_L1, 3)
    fading = rng.uniform(0, 6) - rng.uniform(0.1, 0.4) * away
    is_poster = np.count_nonzero(region) > POSTER and rng.random() < 0.5
    _misread(sample, region, fading if is_poster else rng.uniform(-6, -1.5), 0.05, rng)
