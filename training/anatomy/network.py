"""The head: landmarks and part masks from the backbone's features, sharpened by the sticker's own pixels."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from anatomy.labels import FOLDER, LANDMARKS
from anatomy.piece import PARTS
from anatomy.views import DETAIL
from common.backbone import FEATURES
from common.layers import convolve, enlarge

CHECKPOINT = FOLDER / "head.pt"
WIDTH = 128
# Each cell of a grid this wide votes on where each landmark is.
CELLS = DETAIL // 4


def cell_centres(device: torch.device, cells: int = CELLS) -> Tensor:
    """Shares of the view's side, shaped (2, cells * cells)."""
    steps = (torch.arange(cells, device=device) + 0.5) / cells
    return torch.stack(torch.meshgrid(steps, steps, indexing="xy")).flatten(1)


class _Mix(nn.Module):
    """Mixes each patch with its neighbours and with a summary of the whole garment."""

    def __init__(self) -> None:
        super().__init__()
        self.near = nn.Sequential(convolve(WIDTH, 64, 1), convolve(64, 64), nn.Conv2d(64, WIDTH, 1))
        self.far = nn.TransformerEncoderLayer(WIDTH, 4, WIDTH, 0, batch_first=True, norm_first=True)

    def forward(self, patches: Tensor) -> Tensor:
        pooled = functional.avg_pool2d(patches, 2)
        mixed = self.far(pooled.flatten(2).transpose(1, 2)).transpose(1, 2).reshape(pooled.shape)
        patches = patches + functional.interpolate(mixed - pooled, scale_factor=2.0)
        return patches + self.near(patches)


class AnatomyHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.see = nn.ModuleList([convolve(4, 16, 4, 2), convolve(16, 48, 3, 2), convolve(48, WIDTH, 2, 2)])
        self.read = nn.Sequential(
            nn.BatchNorm2d(FEATURES, affine=False), nn.Dropout2d(0.15), nn.Conv2d(FEATURES, WIDTH, 1)
        )
        self.place = nn.Conv2d(2, WIDTH, 1)
        self.mix = nn.Sequential(_Mix(), _Mix(), _Mix(), nn.BatchNorm2d(WIDTH))
        self.enlarge = nn.ModuleList([nn.ConvTranspose2d(WIDTH, 48, 2, 2), nn.ConvTranspose2d(48, 16, 2, 2)])
        self.blend = nn.ModuleList([convolve(48, 48), convolve(16, 16)])
        self.votes = nn.Conv2d(48, 3 * len(LANDMARKS), 1)
        self.rough_parts = nn.Conv2d(48, len(PARTS), 1)
        self.fine_parts = nn.Conv2d(16, len(PARTS), 3, padding=1)

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Each cell's score (N, landmarks, cells) and vote (N, landmarks, 2, cells), and the parts' logits."""
        fine = self.see[0](detail.permute(0, 3, 1, 2).float() / 128 - 1)
        middle = self.see[1](fine)
        places = (cell_centres(detail.device, CELLS // 2).reshape(1, 2, CELLS // 2, CELLS // 2) - 0.5) * 4
        coarse = self.mix(self.read(patches) + self.see[2](middle) + self.place(places))
        middle = self.blend[0](self.enlarge[0](coarse) + middle)
        fine = self.blend[1](self.enlarge[1](middle) + fine)
        votes = self.votes(middle).float().reshape(-1, len(LANDMARKS), 3, CELLS * CELLS).contiguous()
        scores, offsets = votes.split([1, 2], 2)
        parts = (self.fine_parts(fine) + enlarge(self.rough_parts(middle), 2)).float()
        return 3 * scores.squeeze(2), cell_centres(detail.device) + offsets * (2 / CELLS), 2 * parts


def elect(scores: Tensor, votes: Tensor) -> Tensor:
    """The mean vote round each landmark's best cell, so that a rival peak far away does not drag it."""
    centres = cell_centres(scores.device)
    apart = (centres.T[scores.argmax(2)][..., None] - centres).square().sum(2)
    return ((scores - apart * (CELLS / 5) ** 2).softmax(2)[:, :, None] * votes).sum(3)
