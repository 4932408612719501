"""What the head is told about each patch of cloth. Nothing here is learnt, so the results can be cached."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import PATCH
from facts.palette import to_lab
from layers.views import COLUMNS, ROWS

COMPONENTS = 224
# A patch's colour, the variety of its colours and its place.
LOOKS = 12


def _looks(pixels: Tensor, cloth: Tensor) -> Tensor:
    lab, weights = to_lab(pixels[:, ::2, ::2].float() / 255).permute(0, 3, 1, 2), cloth[None, :, ::2, ::2] ** 4 + 1e-6

    def average(values: Tensor) -> Tensor:
        return functional.avg_pool2d(values * weights, PATCH // 2) / functional.avg_pool2d(weights, PATCH // 2)

    colour = average(lab)[0].flatten(1).T
    variety = (average(lab**2)[0].flatten(1).T - colour**2).relu().sqrt()
    lightness, tint = colour[:, :1], colour[:, 1:]
    y, x = torch.cartesian_prod(torch.linspace(-2, 2, ROWS), torch.linspace(-2, 2, COLUMNS)).split(1, 1)
    # Dark and drab garments differ by little, so small values are also given stretched.
    stretched = [2 * (lightness + 5).log() - 7, 3 * tint / (tint.abs() + 8)]
    return torch.cat([(lightness - 40) / 15, tint / 10, *stretched, (variety + 1).log() - 1, x.abs(), y, y**2 / 2], 1)


class Patches(nn.Module):
    def __init__(self, sample: Tensor) -> None:
        """`sample` holds the backbone's features of some thousands of patches of cloth."""
        super().__init__()
        deviation, self.mean = torch.std_mean(sample, 0)
        variances, directions = torch.linalg.eigh(sample.T.corrcoef())
        # Half whitened: the faint components tell one cloth from another, but are also the noisiest.
        self.projection = (directions / variances**0.25)[:, -COMPONENTS:] / deviation[:, None] / 2

    def forward(self, patches: Tensor, pixels: Tensor, cloth: Tensor) -> Tensor:
        """(1, 1536, ROWS, COLUMNS), (1, H, W, 3) and (1, H, W) to (ROWS * COLUMNS, COMPONENTS + LOOKS)."""
        return torch.cat([(patches[0].flatten(1).T - self.mean) @ self.projection, _looks(pixels, cloth)], 1)
