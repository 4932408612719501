"""A sticker's colours as a few numbers in CIELAB."""

import torch
from torch import Tensor

# Linear sRGB to XYZ, each row divided by daylight's white.
_TO_XYZ = torch.tensor([[0.4339, 0.3762, 0.1899], [0.2126, 0.7152, 0.0722], [0.0178, 0.1095, 0.8727]])
# Folds and shadows change a fabric's lightness far more than its hue.
_FOLD_TOLERANCE = torch.tensor([0.5, 1, 1])
# In Lab units: each step toward the main colour listens to a narrower circle of pixels.
_MAIN_COLOUR_REACHES = (30, 20, 14, 12)

# The main colour, the average colour and the deviation from it, which go into a likeness.
TINTS = slice(0, 9)
# The main colour, the average, and the averages of the lit and the shaded parts.
SHADES = [slice(start, start + 3) for start in (0, 3, 9, 12)]


def to_lab(rgb: Tensor) -> Tensor:
    linear = torch.where(rgb > 0.04045, ((rgb + 0.055) / 1.055) ** 2.4, rgb / 12.92)
    xyz = linear @ _TO_XYZ.T
    x, y, z = torch.where(xyz > 0.008856, xyz ** (1 / 3), 7.787 * xyz + 16 / 116).unbind(-1)
    return torch.stack([116 * y - 16, 500 * (x - y), 200 * (y - z)], -1)


def chroma(lab: Tensor) -> Tensor:
    return (lab[..., 1:] ** 2).sum(-1, keepdim=True).sqrt()


def solidity(pixels: Tensor) -> Tensor:
    """How much RGBA pixels count. The soft edge is mixed with the white behind it, so it barely does."""
    return pixels[..., 3:] ** 8 + 1e-9


def palette(swatches: Tensor) -> Tensor:
    """RGBA swatches (n, height, width, 4) to (n, 24)."""
    pixels = swatches.flatten(1, 2)
    lab, cover = to_lab(pixels[..., :3]), solidity(pixels)

    def average(values: Tensor, emphasis: Tensor | float = 1) -> Tensor:
        weights = cover * (emphasis + 1e-6)
        return (values * weights).sum(1, keepdim=True) / weights.sum(1, keepdim=True)

    main = mean = average(lab)
    for reach in _MAIN_COLOUR_REACHES:
        nearness = (-(((lab - main) * _FOLD_TOLERANCE / reach) ** 2).sum(-1, keepdim=True)).exp()
        main = average(lab, nearness)
    brighter = (lab[..., :1] - mean[..., :1]) / 8
    parts = [
        main,
        mean,
        average((lab - mean) ** 2).sqrt(),
        average(lab, brighter.sigmoid() ** 3),
        average(lab, (-brighter).sigmoid() ** 3),
        average(lab, chroma(lab) ** 2),
        main[..., 1:] / (chroma(main) + 6),
        chroma(main).sqrt(),
        average(chroma(lab)),
        average(chroma(lab - main)),
        average(nearness),
    ]
    return torch.cat(parts, -1)[:, 0]
