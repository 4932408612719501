"""Materials. A weave gives the colour and the fine relief at (u, v), where v runs along the grain."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import numpy as np

from .fields import Field, mix, noise, ramp, rgb, wave

Dye = Callable[[Field, Field], Field]


class Fabric(NamedTuple):
    weave: Callable[[Field, Field], tuple[Field, Field]]
    gloss: float = 0


def _fabric(dye: str | Dye, yarn: Callable[[Field, Field], tuple[Field, Field]], gloss: float = 0) -> Fabric:
    """`yarn` gives the change in brightness and the relief."""

    def weave(u: Field, v: Field) -> tuple[Field, Field]:
        tone, relief = yarn(u, v)
        return (rgb(dye) if isinstance(dye, str) else dye(u, v)) * np.exp(tone)[..., None], relief

    return Fabric(weave, gloss)


def smooth(dye: str | Dye, gloss: float = 0) -> Fabric:
    return _fabric(dye, lambda u, v: (u * 0, v * 0), gloss)


def jersey(dye: str | Dye, heather: float = 0.02) -> Fabric:
    return _fabric(dye, lambda u, v: (heather * noise(u * 4, v * 12), 0.002 * noise(u * 11, v * 6, 1)))


def woven(dye: str | Dye, slub: float = 0.025, gloss: float = 0) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        threads = noise(u * 11, v * 1.5) + noise(u * 1.5, v * 11, 1)
        return slub * threads, 0.0015 * threads

    return _fabric(dye, yarn, gloss)


def felt(dye: str | Dye) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        nap = noise(u * 9, v * 7)
        return 0.04 * nap + 0.018 * noise(u * 2.3, v * 1.7, 1) + 0.012 * noise(u / 2, v / 3, 2), 0.004 * nap

    return _fabric(dye, yarn)


def denim(dye: str) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        twill = wave(u + v * 0.6, 0.3)
        slubs = 0.11 * noise(u * 10, v * 0.7) + 0.13 * noise(u * 12, v * 7, 1) + 0.03 * noise(u * 2, v / 9, 2)
        return 0.13 * twill + slubs, 0.002 * twill

    return _fabric(dye, yarn)


def rib(dye: str | Dye, pitch: float = 0.35) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        ridge = abs(wave(u + 0.04 * pitch * noise(u, v), 2 * pitch))
        loops = wave(v + ridge * pitch * 0.45, pitch * 0.55) * ridge
        tone = 0.3 * pitch * (ridge - 0.7) + 0.04 * loops + 0.03 * noise(u * 12, v * 12)
        return tone, pitch * (0.13 * ridge + 0.012 * loops)

    return _fabric(dye, yarn)


def cable_knit(dye: str) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        across = (u + 4) % 8 - 4
        height = 0.6 * np.sqrt(np.maximum(1 - ((abs(across) - 3.45) / 0.5) ** 2, 0))
        wale = across
        for phase in (0, np.pi):
            twist = v * 0.55 + phase
            aside = across - 1.1 * np.sin(twist)
            strand = np.sqrt(np.maximum(1 - (aside / 1.15) ** 2, 0)) * (1 + 0.45 * np.cos(twist))
            wale, height = np.where(strand > height, aside, wale), np.maximum(height, strand)
        ridge = abs(wave(wale, 1.1))
        loops = ridge * (1 + 0.4 * wave(v + ridge * 0.3, 0.45))
        return 0.16 * (height - 1) + 0.07 * loops + 0.025 * noise(u * 7, v * 7), 0.26 * height + 0.035 * loops

    return _fabric(dye, yarn)


def leather(dye: str, gloss: float = 0.4, patina: float = 0.05) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        pores = noise(u * 11, v * 11)
        return patina * (noise(u / 4, v / 4, 1) + 0.4 * noise(u, v, 2) + 0.5 * pores), 0.0022 * pores

    return _fabric(dye, yarn, gloss)


def straw(dye: str) -> Fabric:
    def yarn(u: Field, v: Field) -> tuple[Field, Field]:
        row = v // 0.42
        plait = abs(wave(v + 0.21, 0.84)) ** 0.5 * (0.75 + 0.25 * wave(u + v * (row % 2 * 2 - 1), 0.36))
        return 0.25 * (plait - 0.6) + 0.06 * noise(u * 3, row * 3), 0.04 * plait

    return _fabric(dye, yarn, 0.15)


def bent(fabric: Fabric, place: Callable[[Field, Field], tuple[Field, Field]]) -> Fabric:
    """The fabric with its grain following a rounded form."""
    return fabric._replace(weave=lambda u, v: fabric.weave(*place(u, v)))


def tortoiseshell(u: Field, v: Field) -> Field:
    return mix(rgb("#26150d"), rgb("#94521c"), ramp(noise(u * 1.8, v * 2.4) + 0.4 * noise(u * 5, v * 5, 1), -0.4, 1.8))


def stripes(ground: str, stripe: str, pitch: float, share: float, upright: bool = False) -> Dye:
    def dye(u: Field, v: Field) -> Field:
        from_middle = abs((u if upright else v) % pitch - pitch / 2)
        return mix(rgb(ground), rgb(stripe), ramp(from_middle - share * pitch / 2, 0.06, -0.06))

    return dye


def tartan(sett: Sequence[tuple[str, float]]) -> Dye:
    """The same mirrored run of (colour, width) in warp and weft, crossed in a twill."""
    half = np.concatenate([np.tile(rgb(colour), (round(width * 20), 1)) for colour, width in sett])
    threads = np.concatenate([half, half[::-1]])

    def dye(u: Field, v: Field) -> Field:
        warp, weft = (threads[np.floor(axis * 20).astype(int) % len(threads)] for axis in (u, v))
        return mix(warp, weft, 0.5 + 0.3 * wave(u + v, 0.4))

    return dye


BRASS = smooth("#b08a4c", 1)
STEEL = smooth("#b4b6b9", 1)
