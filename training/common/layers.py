"""Layers that several heads are built from."""

from torch import Tensor, nn
from torch.nn import functional


def convolve(inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> nn.Sequential:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def enlarge(image: Tensor, factor: int) -> Tensor:
    return functional.interpolate(image, scale_factor=float(factor), mode="bilinear")


class LocalBlock(nn.Module):
    """Mixes each of the tokens (N, rows, columns, width) with its neighbours."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.spread = nn.Conv2d(width, width, 3, padding=1, groups=width)
        self.mix = nn.Sequential(
            nn.LayerNorm(width), nn.Linear(width, 2 * width), nn.ReLU(), nn.Linear(2 * width, width)
        )

    def forward(self, tokens: Tensor) -> Tensor:
        return tokens + self.mix(tokens + self.spread(tokens.permute(0, 3, 1, 2)).permute(0, 2, 3, 1))
